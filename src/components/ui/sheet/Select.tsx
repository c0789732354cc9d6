import type { ReactNode } from 'react'
import type { Option } from './option'
import OptionList from './OptionList'
import Sheet from './Sheet'
import { useSlide } from './useSlide'

interface Props<Value> {
  title: string
  subtitle?: string
  options: Option<Value>[]
  chosen: Value | undefined
  /** Chips in a grid, in place of rows. */
  columns?: number
  /** Above the options. */
  header?: ReactNode
  /** Stays in view above the keyboard, and may pick a value that is not among the options. */
  footer?: (pick: (value: Value) => void) => ReactNode
  onPick: (value: Value) => void
  onClose: () => void
}

/** A sheet of options that closes itself on a choice. */
export default function Select<Value>(props: Props<Value>): ReactNode {
  const { title, subtitle, options, chosen, columns, header, footer, onPick, onClose } = props
  const slide = useSlide(onClose)
  const pick = (value: Value): void => slide.leave(() => onPick(value))

  return (
    <Sheet title={title} subtitle={subtitle} slide={slide}>
      <OptionList
        options={options}
        chosen={chosen}
        columns={columns}
        header={header}
        onPick={pick}
      />
      {footer?.(pick)}
    </Sheet>
  )
}
