import type { ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import type { Role } from '@/engine'
import type { Palette } from '@/lib/theme/palette'
import { usePalette } from '@/lib/theme/usePalette'

const HEIGHT = 10
const ALONG_THE_FOOT = { position: 'absolute', bottom: 0, left: 0 } as const

// Longer than any bar: on a phone, a line of 100% keeps its first length when the bar grows.
const LINE = { x2: 2000, y1: HEIGHT / 2, y2: HEIGHT / 2 }

// Dashed lines draw the patterns, since an SVG pattern needs an id that is unique on the page.
const PATTERNS = {
  parity: { x1: 3.5, strokeWidth: 4.4, strokeDasharray: '0.1 6.4', strokeLinecap: 'round' },
  mirror: { x1: 1, strokeWidth: HEIGHT, strokeDasharray: '2 2' },
  unused: { x1: -HEIGHT, strokeWidth: HEIGHT, strokeDasharray: '1.5 3.5', transform: 'skewX(45)' },
} as const

interface Props {
  role: Role
}

/** A band along the foot of its parent: solid, dots, upright stripes or a diagonal hatch. */
export default function RoleFill({ role }: Props): ReactNode {
  const palette = usePalette()
  if (role === 'data')
    return (
      <View
        cssInterop={false}
        style={{ ...ALONG_THE_FOOT, right: 0, height: HEIGHT, backgroundColor: palette.data }}
      />
    )

  return (
    <Svg aria-hidden width="100%" height={HEIGHT} style={ALONG_THE_FOOT}>
      <Line {...LINE} {...PATTERNS[role]} stroke={palette[role === 'unused' ? 'muted' : role]} />
    </Svg>
  )
}

export function roleFrame(palette: Palette, role: Role): ViewStyle {
  return role === 'unused'
    ? { borderColor: palette.muted, backgroundColor: palette.field }
    : { borderColor: palette[role], backgroundColor: palette[`${role}-tint`] }
}
