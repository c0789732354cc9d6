import type { ReactNode } from 'react'
import { calculateClassic, countsIn, DRIVE_RANGE, withLevel, type ClassicConfig } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { changeClassic } from '@/stores/classicStore'
import Select from '../../ui/sheet/Select'
import type { PickerProps } from './props'

export default function DrivesPicker({ config, onClose }: PickerProps): ReactNode {
  const { t, number, tb, driveSize } = useWords()
  const setupOn = (driveCount: number): ClassicConfig =>
    withLevel({ ...config, driveCount }, config.level)
  const options = countsIn(DRIVE_RANGE).map((driveCount) => {
    const { valid, usableTB } = calculateClassic(setupOn(driveCount))
    return {
      value: driveCount,
      name: String(driveCount),
      figure: valid ? number(usableTB) : null,
      spoken: `${driveCount}: ${valid ? tb(usableTB) : t('result.none')}`,
    }
  })

  return (
    <Select
      title={t('field.drives')}
      subtitle={t('picker.usableKey', {
        level: TOPIC_NAMES[config.level],
        size: driveSize(config.driveSizeTB),
      })}
      options={options}
      chosen={config.driveCount}
      columns={6}
      onPick={(driveCount) => changeClassic(setupOn(driveCount))}
      onClose={onClose}
    />
  )
}
