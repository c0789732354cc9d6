import { AccessibilityInfo, type View } from 'react-native'

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
}

export function moveFocusTo(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus')
}

/** Phones pick the voice themselves; the web twin has to tell the browser. */
export function declareLanguage(_language: string): void {}
