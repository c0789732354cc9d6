import { useEffect, useState, type RefObject } from 'react'
import type { View } from 'react-native'
import { moveFocusTo } from '../a11y/screenReader'

/** The control that opened a picker, which gets the focus back. */
export type Opener = RefObject<View | null>
export type OpenPicker<Name> = (name: Name, opener: Opener) => void

interface Picker<Name> {
  shown: Name | undefined
  open: OpenPicker<Name>
  close: () => void
}

/** Which of a screen's pickers is open. The screen holds it, so that it outlives a rotation. */
export function usePicker<Name>(): Picker<Name> {
  const [{ shown, opener }, setState] = useState<{ shown?: Name; opener?: Opener }>({})

  useEffect(() => {
    if (shown === undefined && opener) moveFocusTo(opener.current)
  }, [shown, opener])

  return {
    shown,
    open: (name, control) => setState({ shown: name, opener: control }),
    close: () => setState((state) => ({ opener: state.opener })),
  }
}
