import type { ReactNode } from 'react'
import { calculateClassic, LEVELS } from '@/engine'
import type { ClassicConfig, Level } from '@/engine'
import { classicReason, failuresTolerated } from '@/lib/i18n/phrases'
import { useWords, type Words } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { pickLevel, setupAtLevel } from '@/stores/classicStore'
import type { Option } from '../../ui/sheet/option'
import Select from '../../ui/sheet/Select'
import type { PickerProps } from './props'

/** Also the comparison: each row shows what its level makes of the current drives. */
export default function LevelPicker({ config, onClose }: PickerProps): ReactNode {
  const words = useWords()
  const { t, driveSize } = words
  return (
    <Select
      title={t('field.level')}
      subtitle={t('picker.withDrives', {
        drives: config.driveCount,
        size: driveSize(config.driveSizeTB),
      })}
      options={LEVELS.map((level) => describe(words, setupAtLevel(level)))}
      chosen={config.level}
      onPick={pickLevel}
      onClose={onClose}
    />
  )
}

function describe(words: Words, config: ClassicConfig): Option<Level> {
  const { level, groupCount } = config
  const result = calculateClassic(config)
  const option = { value: level, name: TOPIC_NAMES[level] }
  if (result.error)
    return { ...option, detail: classicReason(words, config, result.error), figure: null }

  const facts = [failuresTolerated(words, result)]
  if (groupCount > 1) facts.push(words.t('picker.groups', { count: groupCount }))
  return { ...option, detail: facts.join(' · '), figure: words.tb(result.usableTB) }
}
