import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import type { Role } from '@/engine'
import { usePalette } from '@/lib/usePalette'

const HEIGHT = 10
const DOTS = {
  x2: '100%',
  strokeWidth: 2.6,
  strokeLinecap: 'round',
  strokeDasharray: '0.1 5',
} as const
const BARS = { x2: '100%', y1: HEIGHT / 2, y2: HEIGHT / 2, strokeWidth: HEIGHT }
const ALONG_THE_FOOT = { position: 'absolute', bottom: 0, left: 0 } as const

interface Props {
  role: Role
}

/**
 * A band along the foot of its parent: solid, dots, upright stripes or a diagonal hatch.
 * Dashed lines draw the patterns, since an SVG pattern needs an id that is unique on the page.
 */
export default function RoleFill({ role }: Props): ReactNode {
  const palette = usePalette()
  if (role === 'data') return <View className="absolute inset-x-0 bottom-0 h-2.5 bg-data" />

  return (
    <Svg aria-hidden width="100%" height={HEIGHT} style={ALONG_THE_FOOT}>
      {role === 'parity' && (
        <>
          <Line {...DOTS} x1={2} y1={2.8} y2={2.8} stroke={palette.parity} />
          <Line {...DOTS} x1={4.5} y1={7.2} y2={7.2} stroke={palette.parity} />
        </>
      )}
      {role === 'mirror' && <Line {...BARS} x1={1} strokeDasharray="2 2" stroke={palette.mirror} />}
      {role === 'unused' && (
        <Line
          {...BARS}
          x1={-HEIGHT}
          strokeDasharray="1.5 3.5"
          transform="skewX(45)"
          stroke={palette.muted}
        />
      )}
    </Svg>
  )
}

export const ROLE_FRAMES: Record<Role, string> = {
  data: 'border-data bg-data-tint',
  parity: 'border-parity bg-parity-tint',
  mirror: 'border-mirror bg-mirror-tint',
  unused: 'border-muted bg-field',
}
