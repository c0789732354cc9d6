import type { ReactNode } from 'react'
import { countsIn, DRIVE_RANGE } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { changeClassic } from '@/stores/classicStore'
import Select from '../../ui/sheet/Select'
import type { PickerProps } from './props'

export default function DrivesPicker({ config, onClose }: PickerProps): ReactNode {
  const { t } = useWords()
  return (
    <Select
      title={t('field.drives')}
      options={countsIn(DRIVE_RANGE).map((value) => ({ value, name: String(value) }))}
      chosen={config.driveCount}
      columns={6}
      onPick={(driveCount) => changeClassic({ driveCount })}
      onClose={onClose}
    />
  )
}
