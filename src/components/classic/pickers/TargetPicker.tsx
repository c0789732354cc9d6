import { useEffect, useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import {
  calculateClassic,
  largestTarget,
  nearestValid,
  SIZE_LISTS,
  sizeListOf,
  sizeToTarget,
  TARGET_RANGE,
} from '@/engine'
import type { ClassicConfig } from '@/engine'
import { announce } from '@/lib/a11y/screenReader'
import { amountProblem } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { readTarget } from '@/lib/input/readAmount'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeClassic } from '@/stores/classicStore'
import AppText from '../../ui/AppText'
import AmountField, { type Entry } from '../../ui/fields/AmountField'
import Select from '../../ui/sheet/Select'
import type { PickerProps } from './props'
import { targetKey, targetOption } from './targetOption'

export default function TargetPicker({ config, onClose }: PickerProps): ReactNode {
  const words = useWords()
  const { t, number, tb, tib, driveSize, decimalMark } = words
  const level = TOPIC_NAMES[config.level]
  const sizesTB = [...SIZE_LISTS[sizeListOf(config.driveSizeTB)], config.driveSizeTB]
  const largestTB = Math.max(...sizesTB)

  const [entry, setEntry] = useState<Entry>(() => ({
    text: number(firstTarget(config, largestTB)),
    unit: 'TB',
  }))
  const reading = readTarget(entry.text, entry.unit, decimalMark)
  const target = 'value' in reading ? reading.value : null
  const setups = target ? sizeToTarget(config, target, sizesTB) : []
  const inUnit = (target ?? entry).unit === 'TiB' ? tib : tb

  const error =
    'problem' in reading ? amountProblem(words, reading.problem, TARGET_RANGE, inUnit) : null
  const shortfall =
    target && setups.length === 0
      ? t('target.outOfReach', {
          level,
          size: driveSize(largestTB),
          most: inUnit(largestTarget(config, target.unit, largestTB)),
        })
      : null
  const message = error ?? shortfall
  useEffect(() => {
    if (message) announce(message)
  }, [message])

  return (
    <Select
      title={t('target.title')}
      subtitle={targetKey(words, config)}
      header={
        shortfall && (
          <AppText testID="target-out-of-reach" kind="body" className="pb-2">
            {shortfall}
          </AppText>
        )
      }
      options={setups.map((setup) => targetOption(words, setup, target?.unit))}
      chosen={setups.find((setup) => sameDrives(setup, config))}
      footer={() => (
        <AmountField
          label={t('target.amount')}
          entry={entry}
          units={['TB', 'TiB']}
          error={error}
          onChange={setEntry}
          onSubmit={Keyboard.dismiss}
          testID="target-amount"
        />
      )}
      onPick={changeClassic}
      onClose={onClose}
    />
  )
}

/** The current usable space, unless only a RAID-Z too wide to be offered can give that much. */
function firstTarget(config: ClassicConfig, largestTB: number): number {
  const { usableTB } = calculateClassic(nearestValid(config).config)
  return Math.min(usableTB, largestTarget(config, 'TB', largestTB))
}

function sameDrives(a: ClassicConfig, b: ClassicConfig): boolean {
  return (
    a.driveCount === b.driveCount &&
    a.driveSizeTB === b.driveSizeTB &&
    a.groupCount === b.groupCount
  )
}
