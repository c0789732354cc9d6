import { clamp } from '@/engine'
import { emsOf } from '@/lib/layout/textWidth'
import { scaleThatFits, TYPE_SCALE, type TextKind } from '@/lib/theme/typeScale'

export const RING_DIAMETER = 76
/** The ring grows with the text, until it would be wider than a card on a small phone. */
const RING_SCALES = { min: 1, max: 3.2 }
const GAP = 8
/** At ordinary text size, the least in which the TiB line still reads well. */
const LEAST_COLUMN = 132
const LOWER_CASE_EMS = 0.6

const USUAL = { usable: 'hero', raw: 'figure' } as const
const SMALLER = { usable: 'longHero', raw: 'section' } as const
type Kinds = typeof USUAL | typeof SMALLER

interface Texts {
  usable: string
  unit: string
  raw: string
  labels: Record<'usable' | 'raw' | 'efficiency', string>
}

interface HeadlineLayout {
  kinds: Kinds
  ringSize: number
  ringBeside: boolean
  rawBeside: boolean
}

/**
 * What stands beside the usable figure, and what goes under it. A wrapping row cannot decide that:
 * it would put Raw between Usable and its TiB line.
 */
export function layOutHeadline(texts: Texts, room: number, fontScale: number): HeadlineLayout {
  const widthOf = (text: string, kind: TextKind, usualLetter?: number): number =>
    emsOf(text, usualLetter) *
    TYPE_SCALE[kind].fontSize *
    scaleThatFits(text, kind, fontScale, room)
  const labelWidth = (name: keyof Texts['labels']): number =>
    widthOf(texts.labels[name], 'caption', LOWER_CASE_EMS)
  const usableWidth = ({ usable, raw }: Kinds): number =>
    Math.max(widthOf(texts.usable, usable) + widthOf(texts.unit, raw), labelWidth('usable'))
  const rawWidth = ({ raw }: Kinds): number => Math.max(widthOf(texts.raw, raw), labelWidth('raw'))

  const ringSize = RING_DIAMETER * clamp(fontScale, RING_SCALES)
  const besideRing = room - GAP - Math.max(ringSize, labelWidth('efficiency'))
  const ringBeside = besideRing >= Math.max(usableWidth(SMALLER), LEAST_COLUMN * fontScale)
  const abreast = [USUAL, SMALLER].find(
    (kinds) => usableWidth(kinds) + GAP + rawWidth(kinds) <= (ringBeside ? besideRing : room),
  )
  return { kinds: abreast ?? SMALLER, ringSize, ringBeside, rawBeside: abreast !== undefined }
}
