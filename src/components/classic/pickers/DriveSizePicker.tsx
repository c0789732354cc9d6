import { useState, type ReactNode } from 'react'
import { SIZE_LISTS, sizeListOf } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { changeClassic } from '@/stores/classicStore'
import SizePicker from '../../ui/sheet/SizePicker'
import type { PickerProps } from './props'
import SizeListSwitch from './SizeListSwitch'

export default function DriveSizePicker({ config, onClose }: PickerProps): ReactNode {
  const { t } = useWords()
  const [list, setList] = useState(sizeListOf(config.driveSizeTB))

  return (
    <SizePicker
      title={t('field.size')}
      header={<SizeListSwitch chosen={list} onPick={setList} />}
      sizesTB={SIZE_LISTS[list]}
      sizeTB={config.driveSizeTB}
      onPick={(driveSizeTB) => changeClassic({ driveSizeTB })}
      onClose={onClose}
    />
  )
}
