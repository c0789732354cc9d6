import type { ReactNode } from 'react'
import { countsIn, DRIVE_RANGE } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { changeClassic, useClassicStore } from '@/stores/classicStore'
import OptionChips from '../ui/sheet/OptionChips'
import Sheet from '../ui/sheet/Sheet'
import SizePicker from '../ui/sheet/SizePicker'
import GroupsPicker from './GroupsPicker'
import LevelPicker from './LevelPicker'

export type ClassicPickerName = 'level' | 'size' | 'drives' | 'groups'

const DRIVE_COUNTS = countsIn(DRIVE_RANGE)

interface Props {
  name: ClassicPickerName
  onClose: () => void
}

export default function ClassicPicker({ name, onClose }: Props): ReactNode {
  const { t } = useWords()
  const config = useClassicStore()

  switch (name) {
    case 'level':
      return <LevelPicker config={config} onClose={onClose} />
    case 'groups':
      return <GroupsPicker config={config} onClose={onClose} />
    case 'size':
      return (
        <SizePicker
          title={t('field.size')}
          sizeTB={config.driveSizeTB}
          onPick={(driveSizeTB) => changeClassic({ driveSizeTB })}
          onClose={onClose}
        />
      )
    case 'drives':
      return (
        <Sheet title={t('field.drives')} onClose={onClose}>
          <OptionChips
            values={DRIVE_COUNTS}
            chosen={config.driveCount}
            labelOf={String}
            chipWidth="min-w-[15.4%]"
            onPick={(driveCount) => {
              changeClassic({ driveCount })
              onClose()
            }}
          />
        </Sheet>
      )
  }
}
