import type { GestureResponderEvent } from 'react-native'

/** From lifting a finger to putting it down again. */
const DOUBLE_TAP_MS = 375
const SAME_SPOT = 24

let lastTap = { x: 0, y: 0, liftedAt: -Infinity, repeatable: false }
let touchedAt: number | undefined
let presses = 0

export function noteTouch({ timeStamp }: GestureResponderEvent): void {
  touchedAt = timeStamp
}

/**
 * False for the second half of a double tap, which would land on whatever the first put under the
 * finger. Between two `repeatable` controls, such as steppers, every tap counts.
 */
export function acceptPress(
  event: GestureResponderEvent | undefined,
  repeatable: boolean,
): boolean {
  const beganAt = touchedAt
  touchedAt = undefined
  if (event && isTap(event)) {
    const { pageX: x, pageY: y } = event.nativeEvent
    const soon = (beganAt ?? event.timeStamp) - lastTap.liftedAt < DOUBLE_TAP_MS
    const near = Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_SPOT
    if (soon && near && !(repeatable && lastTap.repeatable)) {
      // So that the third tap of a run is dropped too.
      lastTap.liftedAt = event.timeStamp
      return false
    }
    lastTap = { x, y, liftedAt: event.timeStamp, repeatable }
  }
  presses++
  return true
}

/** Changes with each press, which tells a held button that something else has happened. */
export function pressCount(): number {
  return presses
}

/** A key or a screen reader presses at no place, or in a browser with a count of 0 clicks. */
function isTap({ nativeEvent }: GestureResponderEvent): boolean {
  return nativeEvent?.pageX !== undefined && !('detail' in nativeEvent && nativeEvent.detail === 0)
}
