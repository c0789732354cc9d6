import { AccessibilityInfo, type View } from 'react-native'
import { MOUNT_MS } from '../layout/metrics'

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
}

/** A focus event does not wait for the view to be mounted. The view must be `accessible`. */
export function moveFocusTo(view: View | null): void {
  if (view) setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'), MOUNT_MS)
}

/** Phones pick the voice themselves; the web twin has to tell the browser. */
export function declareLanguage(_language: string): void {}
