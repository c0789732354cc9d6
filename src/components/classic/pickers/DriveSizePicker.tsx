import type { ReactNode } from 'react'
import { useWords } from '@/lib/i18n/words'
import { changeClassic } from '@/stores/classicStore'
import SizePicker from '../../ui/sheet/SizePicker'
import type { PickerProps } from './props'

export default function DriveSizePicker({ config, onClose }: PickerProps): ReactNode {
  const { t } = useWords()
  return (
    <SizePicker
      title={t('field.size')}
      sizeTB={config.driveSizeTB}
      onPick={(driveSizeTB) => changeClassic({ driveSizeTB })}
      onClose={onClose}
    />
  )
}
