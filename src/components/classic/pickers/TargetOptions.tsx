import { useEffect, useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { FREE_SHARE, sizeListOf } from '@/engine'
import type { ClassicConfig } from '@/engine'
import { announce } from '@/lib/a11y/screenReader'
import { useWords } from '@/lib/i18n/words'
import { changeNeed, useTargetStore } from '@/stores/targetStore'
import AppText from '../../ui/AppText'
import AmountField from '../../ui/fields/AmountField'
import Toggle from '../../ui/fields/Toggle'
import OptionList from '../../ui/sheet/OptionList'
import SizeListSwitch from './SizeListSwitch'
import { answerNeed, currentNeed } from './targetAnswer'

interface Props {
  config: ClassicConfig
  onPick: (setup: ClassicConfig) => void
}

export default function TargetOptions({ config, onPick }: Props): ReactNode {
  const words = useWords()
  const { t, percent } = words
  const [first] = useState(() => currentNeed(words, config))
  const need = useTargetStore() ?? first
  const [list, setList] = useState(sizeListOf(config.driveSizeTB))
  const { options, error, shortfall } = answerNeed(words, config, need, list)

  const message = error ?? shortfall
  useEffect(() => {
    if (message) announce(message)
  }, [message])

  return (
    <OptionList
      header={
        <>
          <SizeListSwitch chosen={list} onPick={setList} />
          {shortfall && (
            <AppText testID="target-out-of-reach" kind="body" className="my-2">
              {shortfall}
            </AppText>
          )}
        </>
      }
      options={options}
      chosen={options.find(({ value }) => sameDrives(value, config))?.value}
      field={
        <AmountField
          label={t('target.amount')}
          entry={need}
          units={['TB', 'TiB']}
          error={error}
          onChange={(entry) => changeNeed(first, entry)}
          onSubmit={Keyboard.dismiss}
          testID="target-amount"
        >
          <Toggle
            label={t('target.headroom', { share: percent(FREE_SHARE) })}
            on={need.headroom}
            onChange={(headroom) => changeNeed(first, { headroom })}
            testID="target-headroom"
          />
        </AmountField>
      }
      onPick={onPick}
    />
  )
}

function sameDrives(a: ClassicConfig, b: ClassicConfig): boolean {
  return (
    a.driveCount === b.driveCount &&
    a.driveSizeTB === b.driveSizeTB &&
    a.groupCount === b.groupCount
  )
}
