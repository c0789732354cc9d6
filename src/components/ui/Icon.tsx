import type { ReactNode } from 'react'
import array from '@/icons/array.svg'
import back from '@/icons/back.svg'
import book from '@/icons/book.svg'
import cross from '@/icons/cross.svg'
import down from '@/icons/down.svg'
import enclosure from '@/icons/enclosure.svg'
import forward from '@/icons/forward.svg'
import globe from '@/icons/globe.svg'
import info from '@/icons/info.svg'
import minus from '@/icons/minus.svg'
import plus from '@/icons/plus.svg'
import target from '@/icons/target.svg'
import tick from '@/icons/tick.svg'
import up from '@/icons/up.svg'
import warning from '@/icons/warning.svg'
import type { Color } from '@/lib/theme/palette'
import { usePalette } from '@/lib/theme/usePalette'

const DRAWINGS = {
  array,
  back,
  book,
  cross,
  down,
  enclosure,
  forward,
  globe,
  info,
  minus,
  plus,
  target,
  tick,
  up,
  warning,
}

export type IconName = keyof typeof DRAWINGS

// Browsers squeeze a drawing that sits beside long text.
const RIGID = { flexShrink: 0 }

interface Props {
  name: IconName
  color: Color
  size?: number
}

export default function Icon({ name, color, size = 20 }: Props): ReactNode {
  const Drawing = DRAWINGS[name]
  const palette = usePalette()
  return <Drawing aria-hidden width={size} height={size} color={palette[color]} style={RIGID} />
}
