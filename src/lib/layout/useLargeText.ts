import { useWindowDimensions } from 'react-native'

/** From this scale, what shares a line at ordinary sizes would break in mid-word. */
const LARGE_SCALE = 1.5

export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_SCALE
}
