import { useState, type ReactNode } from 'react'
import { SIZE_LISTS, sizeListOf, type SizeList } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { changeClassic } from '@/stores/classicStore'
import Segmented from '../../ui/fields/Segmented'
import SizePicker from '../../ui/sheet/SizePicker'
import type { PickerProps } from './props'

const LISTS: SizeList[] = ['common', 'server']

export default function DriveSizePicker({ config, onClose }: PickerProps): ReactNode {
  const { t } = useWords()
  const [list, setList] = useState(sizeListOf(config.driveSizeTB))
  const lists = LISTS.map((value) => ({ value, name: t(`size.${value}`) }))

  return (
    <SizePicker
      title={t('field.size')}
      header={
        <Segmented
          label={t('size.lists')}
          options={lists}
          chosen={list}
          onPick={setList}
          testID="sizes"
        />
      }
      sizesTB={SIZE_LISTS[list]}
      sizeTB={config.driveSizeTB}
      onPick={(driveSizeTB) => changeClassic({ driveSizeTB })}
      onClose={onClose}
    />
  )
}
