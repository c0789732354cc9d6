import { useState, type ReactNode } from 'react'
import { useWords } from '@/lib/i18n/words'
import type { Entry } from '@/lib/input/readAmount'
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
  const { t, number, driveSize } = useWords()
  const sizes = sizesTB.map((value) => ({ value, name: driveSize(value) }))
  const empty = { value: null, name: t('bay.empty'), testID: 'option-empty' }
  const listed = sizeTB === null || sizesTB.includes(sizeTB)
  // Held here, since a rotation may move the field into the scroll.
  const [entry, setEntry] = useState<Entry>({ text: listed ? '' : number(sizeTB), unit: 'TB' })

  return (
    <Select<number | null>
      title={title}
      header={header}
      options={onEmpty ? [...sizes, empty] : sizes}
      chosen={sizeTB}
      columns={4}
      field={(pick) => <CustomSize entry={entry} onChange={setEntry} onPick={pick} />}
      onPick={(picked) => (picked === null ? onEmpty?.() : onPick(picked))}
      onClose={onClose}
    />
  )
}
