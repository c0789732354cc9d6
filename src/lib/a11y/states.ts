import { Platform, type AccessibilityProps } from 'react-native'

const IS_IOS = Platform.OS === 'ios'

/** VoiceOver gives the tab role no voice. */
export const TAB_ROLE = IS_IOS ? 'button' : 'tab'

/** One of a set of choices. iOS would say "radio button" and "checked" in English. */
export function choiceState(chosen: boolean): AccessibilityProps {
  return IS_IOS
    ? { role: 'button', 'aria-selected': chosen }
    : { role: 'radio', 'aria-checked': chosen }
}

/** The row whose page is open beside it. A browser allows no `aria-selected` on a button. */
export function openState(open: boolean): object {
  return { [Platform.OS === 'web' ? 'aria-current' : 'aria-selected']: open }
}
