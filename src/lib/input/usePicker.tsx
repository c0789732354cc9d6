import { createContext, use, type ComponentType, type ReactNode, type RefObject } from 'react'
import type { View } from 'react-native'

/** The control that opened a picker, which gets the focus back. */
export type Opener = RefObject<View | null>
export type OpenPicker<Name> = (name: Name, opener: Opener) => void

export interface ShownPicker {
  draw?: (onClose: () => void) => ReactNode
  opener?: Opener
}

export const ShowPickerContext = createContext((_picker: ShownPicker): void => {})

/** Opens a screen's pickers in the PickerHost. */
export function usePicker<Name>(
  Picker: ComponentType<{ name: Name; onClose: () => void }>,
): OpenPicker<Name> {
  const show = use(ShowPickerContext)
  return (name, opener) =>
    show({ opener, draw: (onClose) => <Picker name={name} onClose={onClose} /> })
}
