import { useEffect, useState } from 'react'
import { Animated } from 'react-native'
import { useMotion } from '@/lib/a11y/useMotion'

const RISE = 240
const CLOSING_DISTANCE = 64

interface SheetOffset {
  offset: Animated.Value
  onMove: (distance: number) => void
  onRelease: (distance: number) => void
}

/** How far a sheet is below its place: it rises as it opens, and follows a swipe down. */
export function useSheetOffset(onClose: () => void): SheetOffset {
  const motion = useMotion()
  const [offset] = useState(() => new Animated.Value(motion ? RISE : 0))

  useEffect(() => settle(offset, motion), [offset, motion])

  return {
    offset,
    onMove: (distance) => offset.setValue(Math.max(distance, 0)),
    onRelease: (distance) => (distance > CLOSING_DISTANCE ? onClose() : settle(offset, motion)),
  }
}

function settle(offset: Animated.Value, motion: boolean): void {
  if (motion) Animated.timing(offset, { toValue: 0, duration: 200, useNativeDriver: true }).start()
  else offset.setValue(0)
}
