import { Platform, StyleSheet, type TextStyle } from 'react-native'
import { clamp } from '@/engine'
import { widestWordEms } from '../layout/textWidth'
import type { FONTS } from './fonts'

/** Each weight is a family of its own: Android drops a loaded font that is given a weight. */
function face(family: keyof typeof FONTS, fontWeight: TextStyle['fontWeight']): TextStyle {
  const font =
    Platform.OS === 'web'
      ? { fontFamily: `${family}, sans-serif`, fontWeight }
      : { fontFamily: family }
  // Yoga rounds a text's height up only if it is off the pixel grid.
  return { ...font, maxWidth: '100%', paddingBottom: 0.01 }
}

/** With a line height in whole points, iOS can round a frame a hair short and drop its last line. */
function lines(fontSize: number, height: number): Record<'fontSize' | 'lineHeight', number> {
  // A browser takes a ratio, which grows with its text.
  const lineHeight = Platform.OS === 'web' ? String(height / fontSize) : height + 0.01
  return { fontSize, lineHeight: lineHeight as number }
}

const regular = face('Inter_400Regular', '400')
const bold = face('Inter_700Bold', '700')
const heavy = face('Inter_800ExtraBold', '800')

export const TYPE_SCALE = StyleSheet.create({
  hero: { ...heavy, fontSize: 40 },
  longHero: { ...heavy, fontSize: 28 },
  title: { ...heavy, fontSize: 26 },
  figure: { ...bold, fontSize: 20 },
  section: { ...bold, fontSize: 16 },
  value: { ...bold, fontSize: 15 },
  button: { ...bold, fontSize: 14 },
  strong: { ...bold, fontSize: 13 },
  body: { ...regular, ...lines(15, 22) },
  note: { ...regular, ...lines(13, 18) },
  caption: { ...regular, fontSize: 12 },
  tiny: { ...regular, ...lines(11, 14) },
})

export type TextKind = keyof typeof TYPE_SCALE

// iOS scales text up to 3.6 times, at which one of these would fill the screen.
const LARGEST_SCALES: Partial<Record<TextKind, number>> = {
  hero: 1.8,
  longHero: 1.8,
  title: 1.6,
  figure: 2.4,
}

/** A button's padding, or an icon beside the text. */
const BESIDE_A_WORD = 36

/** As much of the user's text scale as leaves the text's widest word whole. */
export function scaleThatFits(
  text: string,
  kind: TextKind,
  fontScale: number,
  room: number,
): number {
  if (fontScale <= 1) return fontScale
  const fits = (room - BESIDE_A_WORD) / (widestWordEms(text) * TYPE_SCALE[kind].fontSize)
  // In quarters, so that neighbours mostly agree.
  return Math.min(
    clamp(Math.floor(fits * 4) / 4, { min: 1, max: fontScale }),
    LARGEST_SCALES[kind] ?? Infinity,
  )
}
