import type { ReactNode } from 'react'
import { PRESET_SIZES_TB } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import CustomSize from './CustomSize'
import Select from './Select'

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
  const sizes = PRESET_SIZES_TB.map((value) => ({ value, name: tb(value) }))
  const empty = { value: null, name: t('bay.empty'), testID: 'option-empty' }
  const customTB = sizes.some(({ value }) => value === sizeTB) ? null : sizeTB

  return (
    <Select<number | null>
      title={title}
      options={onEmpty ? [...sizes, empty] : sizes}
      chosen={sizeTB}
      columns={4}
      footer={(pick) => <CustomSize initialTB={customTB} onPick={pick} />}
      onPick={(picked) => (picked === null ? onEmpty?.() : onPick(picked))}
      onClose={onClose}
    />
  )
}
