import { useEffect, useState, type ReactNode } from 'react'
import { moveFocusTo } from '@/lib/a11y/screenReader'
import { ShowPickerContext, type ShownPicker } from '@/lib/input/usePicker'

interface Props {
  children: ReactNode
}

/** Holds the open picker above the navigators, which React then need not walk to redraw it. */
export default function PickerHost({ children }: Props): ReactNode {
  const [{ draw, opener }, show] = useState<ShownPicker>({})

  useEffect(() => {
    if (!draw && opener) moveFocusTo(opener.current)
  }, [draw, opener])

  return (
    <ShowPickerContext value={show}>
      {children}
      {draw?.(() => show({ opener }))}
    </ShowPickerContext>
  )
}
