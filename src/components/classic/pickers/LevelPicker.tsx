import type { ReactNode } from 'react'
import { LEVELS, setupAtLevel } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeClassic } from '@/stores/classicStore'
import Select from '../../ui/sheet/Select'
import { describeSetup } from './describeSetup'
import type { PickerProps } from './props'

/** Also the comparison: each row shows what its level makes of the current drives. */
export default function LevelPicker({ config, onClose }: PickerProps): ReactNode {
  const words = useWords()
  const { t, driveSize } = words
  const options = LEVELS.map((level) => {
    const setup = setupAtLevel(config, level)
    const groups = setup.groupCount > 1 ? [t('picker.groups', { count: setup.groupCount })] : []
    return { value: level, name: TOPIC_NAMES[level], ...describeSetup(words, setup, ...groups) }
  })

  return (
    <Select
      title={t('field.level')}
      subtitle={t('picker.withDrives', {
        drives: config.driveCount,
        size: driveSize(config.driveSizeTB),
      })}
      options={options}
      chosen={config.level}
      onPick={(level) => changeClassic(setupAtLevel(config, level))}
      onClose={onClose}
    />
  )
}
