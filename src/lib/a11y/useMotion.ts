import { AccessibilityInfo, Platform } from 'react-native'
import { create } from 'zustand'

/** False when the user asks for reduced motion, and in a browser, which animates in script. */
export const useMotion = create<boolean>((set) => {
  if (Platform.OS !== 'web') {
    const follow = (reduced: boolean): void => set(!reduced)
    void AccessibilityInfo.isReduceMotionEnabled().then(follow)
    AccessibilityInfo.addEventListener('reduceMotionChanged', follow)
  }
  return false
})
