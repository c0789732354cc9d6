import type { ReactNode } from 'react'
import { PRESET_SIZES_TB } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import CustomSize from './CustomSize'
import OptionChips from './OptionChips'
import Sheet from './Sheet'

const PRESETS_AND_EMPTY = [...PRESET_SIZES_TB, null]

interface Props {
  title: string
  sizeTB: number | null
  onPick: (sizeTB: number) => void
  /** Adds "Empty" to the choices. */
  onEmpty?: () => void
  onClose: () => void
}

export default function SizePicker({ title, sizeTB, onPick, onEmpty, onClose }: Props): ReactNode {
  const { t, tb } = useWords()
  const customTB = PRESETS_AND_EMPTY.includes(sizeTB) ? null : sizeTB

  const pick = (picked: number | null): void => {
    if (picked === null) onEmpty?.()
    else onPick(picked)
    onClose()
  }

  return (
    <Sheet
      title={title}
      footer={<CustomSize initialTB={customTB} onPick={pick} />}
      onClose={onClose}
    >
      <OptionChips
        values={onEmpty ? PRESETS_AND_EMPTY : PRESET_SIZES_TB}
        chosen={sizeTB}
        labelOf={(value) => (value === null ? t('bay.empty') : tb(value))}
        chipWidth="min-w-[23.7%]"
        onPick={pick}
      />
    </Sheet>
  )
}
