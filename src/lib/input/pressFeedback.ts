import type { View } from 'react-native'

/** Set on the view itself: an `active:` class would redraw the control twice for each tap. */
export function setOpacity(control: View | null, opacity: number): void {
  control?.setNativeProps({ opacity })
}
