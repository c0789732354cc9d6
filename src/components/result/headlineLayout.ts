import { clamp } from '@/engine'
import { emsOf } from '@/lib/layout/textWidth'
import { scaleThatFits, TYPE_SCALE, type TextKind } from '@/lib/theme/typeScale'

export const RING_DIAMETER = 76
/** The ring grows with the text, until it would be wider than a card on a small phone. */
const RING_SCALES = { min: 1, max: 3.2 }
const GAP = 8
/** In ems of a caption: what the longest word of a label or of the TiB line needs. */
const LEAST_COLUMN = 11

const SIZES = [
  { usable: 'hero', raw: 'figure' },
  { usable: 'longHero', raw: 'section' },
] as const

interface Texts {
  usable: string
  unit: string
  raw: string
  usableLabel: string
  ringLabel: string
}

interface HeadlineLayout {
  kinds: (typeof SIZES)[number]
  ringSize: number
  ringBeside: boolean
  rawBeside: boolean
}

/**
 * What stands beside the usable figure, and what goes under it. A wrapping row cannot decide that:
 * it would put Raw between Usable and its TiB line.
 */
export function layOutHeadline(texts: Texts, room: number, fontScale: number): HeadlineLayout {
  const widthOf = (text: string, kind: TextKind): number =>
    emsOf(text) * TYPE_SCALE[kind].fontSize * scaleThatFits(text, kind, fontScale, room)
  const ringSize = RING_DIAMETER * clamp(fontScale, RING_SCALES)
  const besideRing = room - GAP - Math.max(ringSize, widthOf(texts.ringLabel, 'tiny'))
  const usableWidth = (kinds: HeadlineLayout['kinds']): number =>
    Math.max(
      widthOf(texts.usable, kinds.usable) + widthOf(texts.unit, kinds.raw),
      widthOf(texts.usableLabel, 'caption'),
    )

  const ringBeside =
    besideRing >=
    Math.max(usableWidth(SIZES[1]), LEAST_COLUMN * TYPE_SCALE.caption.fontSize * fontScale)
  const abreast = SIZES.find(
    (kinds) =>
      usableWidth(kinds) + GAP + widthOf(texts.raw, kinds.raw) <= (ringBeside ? besideRing : room),
  )
  return { kinds: abreast ?? SIZES[1], ringSize, ringBeside, rawBeside: abreast !== undefined }
}
