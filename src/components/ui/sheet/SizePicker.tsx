import type { ReactNode } from 'react'
import { useWords } from '@/lib/i18n/words'
import CustomSize from './CustomSize'
import Select from './Select'

interface Props {
  title: string
  sizesTB: number[]
  sizeTB: number | null
  /** A switch above the sizes. */
  header: ReactNode
  onPick: (sizeTB: number) => void
  /** Adds "Empty" to the choices. */
  onEmpty?: () => void
  onClose: () => void
}

export default function SizePicker({
  title,
  sizesTB,
  sizeTB,
  header,
  onPick,
  onEmpty,
  onClose,
}: Props): ReactNode {
  const { t, driveSize } = useWords()
  const sizes = sizesTB.map((value) => ({ value, name: driveSize(value) }))
  const empty = { value: null, name: t('bay.empty'), testID: 'option-empty' }
  const customTB = sizesTB.some((listed) => listed === sizeTB) ? null : sizeTB

  return (
    <Select<number | null>
      title={title}
      header={header}
      options={onEmpty ? [...sizes, empty] : sizes}
      chosen={sizeTB}
      columns={4}
      footer={(pick) => <CustomSize initialTB={customTB} onPick={pick} />}
      onPick={(picked) => (picked === null ? onEmpty?.() : onPick(picked))}
      onClose={onClose}
    />
  )
}
