import type { View } from 'react-native'

/** Set on the view itself: an `active:` class would redraw the control twice for each tap. */
export function showPressed(control: View | null, pressed: boolean): void {
  control?.setNativeProps({ opacity: pressed ? 0.6 : 1 })
}
