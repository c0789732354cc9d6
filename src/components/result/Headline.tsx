import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Result } from '@/engine'
import { withUnit } from '@/lib/i18n/numbers'
import { useWords } from '@/lib/i18n/words'
import { useLargeText } from '@/lib/layout/textRoom'
import { usePanes } from '@/lib/layout/usePanes'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'
import EfficiencyRing from './EfficiencyRing'
import Figure from './Figure'

const ROOMY_WIDTH = 340

interface Props {
  result: Result
  tab: 'classic' | 'nas'
  raidz: boolean
}

export default function Headline({ result, tab, raidz }: Props): ReactNode {
  const { t, number, tb, tib } = useWords()
  const { valid, usableTB, rawTB, reportedTiB, efficiency } = result
  // A long figure steps down a size, so that all three stay on one line.
  const long = String(usableTB).length > (usePanes().resultsWidth >= ROOMY_WIDTH ? 3 : 2)
  const largeText = useLargeText()
  const unit = <AppText kind={long ? 'section' : 'figure'}>{withUnit('', t('unit.tb'))}</AppText>

  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      <View className="min-w-[62%] flex-1 justify-between web:min-w-min">
        <View className="flex-row flex-wrap items-start gap-x-3">
          <Spoken className="max-w-full grow">
            <AppText kind="caption">{t('result.usable')}</AppText>
            <Figure
              kind={long ? 'longHero' : 'hero'}
              className={long ? 'py-[7px]' : ''}
              testID={`${tab}-usable`}
            >
              {valid && (
                <>
                  {number(usableTB)}
                  {unit}
                </>
              )}
            </Figure>
          </Spoken>
          <Spoken className="max-w-full grow">
            <AppText kind="caption">{t('result.raw')}</AppText>
            <Figure
              kind={long ? 'section' : 'figure'}
              className={largeText ? '' : 'pt-[19px]'}
              testID={`${tab}-raw`}
            >
              {valid && tb(rawTB)}
            </Figure>
          </Spoken>
        </View>
        <Figure kind="note" wraps testID={`${tab}-tib`}>
          {valid && t(raidz ? 'result.beforeZfs' : 'result.reported', { size: tib(reportedTiB) })}
        </Figure>
      </View>
      <EfficiencyRing efficiency={efficiency} testID={`${tab}-efficiency`} />
    </View>
  )
}
