import type { ViewStyle } from 'react-native'
import { clamp } from '@/engine'
import { useTextRoom } from '@/lib/layout/textRoom'
import { emsOf } from '@/lib/layout/textWidth'
import { TYPE_SCALE } from '@/lib/theme/typeScale'

const MARGIN_PERCENT = 0.6
/** A cell's margins and border. */
const AROUND_A_LABEL = 7

/** A cell of a wrapping grid, in as many even columns as leave room for the longest label. */
export function useCellStyle(longestLabel: string, mostColumns: number, room: number): ViewStyle {
  const { fontScale } = useTextRoom()
  const needed = emsOf(longestLabel) * TYPE_SCALE.button.fontSize * fontScale + AROUND_A_LABEL
  const columns = clamp(Math.floor(room / needed), { min: 1, max: mostColumns })
  return {
    minWidth: `${99.9 / columns - 2 * MARGIN_PERCENT}%`,
    minHeight: 46,
    margin: `${MARGIN_PERCENT}%`,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
  }
}
