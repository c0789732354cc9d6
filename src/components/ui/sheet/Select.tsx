import type { ReactNode } from 'react'
import OptionList, { type OptionListProps } from './OptionList'
import Sheet from './Sheet'
import { useSlide } from './useSlide'

interface Props<Value> extends Omit<OptionListProps<Value>, 'field'> {
  title: string
  subtitle?: string
  /** It may pick a value that is not among the options. */
  field?: (pick: (value: Value) => void) => ReactNode
  onClose: () => void
}

/** A sheet of options that closes itself on a choice. */
export default function Select<Value>(props: Props<Value>): ReactNode {
  const { title, subtitle, field, onPick, onClose, ...list } = props
  const slide = useSlide(onClose)
  const pick = (value: Value): void => slide.leave(() => onPick(value))

  return (
    <Sheet title={title} subtitle={subtitle} slide={slide}>
      <OptionList {...list} field={field?.(pick)} onPick={pick} />
    </Sheet>
  )
}
