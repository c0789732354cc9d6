import { useEffect, useRef, useState } from 'react'
import { Animated, Easing } from 'react-native'
import { useMotion } from '@/lib/a11y/useMotion'

const SLIDE = { duration: 200, easing: Easing.out(Easing.quad), useNativeDriver: true }
const CLOSING_DISTANCE = 64

export interface Slide {
  /** From 0, in its place, to 1, off the screen. */
  away: Animated.Value
  /** How far a swipe has pulled the sheet down. */
  pulled: Animated.Value
  pull: (distance: number) => void
  release: (distance: number) => void
  /** Does `first`, slides out and then closes. A sheet that is already leaving does nothing. */
  leave: (first?: () => void) => void
}

export function useSlide(onClose: () => void): Slide {
  const motion = useMotion()
  const [away] = useState(() => new Animated.Value(motion ? 1 : 0))
  const [pulled] = useState(() => new Animated.Value(0))
  const leaving = useRef(false)

  useEffect(() => {
    if (motion) Animated.timing(away, { ...SLIDE, toValue: 0 }).start()
  }, [away, motion])

  const leave = (first?: () => void): void => {
    if (leaving.current) return
    leaving.current = true
    first?.()
    if (motion) Animated.timing(away, { ...SLIDE, toValue: 1 }).start(onClose)
    else onClose()
  }

  const release = (distance: number): void => {
    if (distance > CLOSING_DISTANCE) leave()
    else if (motion) Animated.timing(pulled, { ...SLIDE, toValue: 0 }).start()
    else pulled.setValue(0)
  }

  return {
    away,
    pulled,
    pull: (distance) => pulled.setValue(Math.max(distance, 0)),
    release,
    leave,
  }
}
