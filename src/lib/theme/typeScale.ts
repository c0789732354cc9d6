import { Platform, StyleSheet, type TextStyle } from 'react-native'
import type { FONTS } from './fonts'

/** Each weight is a family of its own: Android drops a loaded font that is given a weight. */
function face(family: keyof typeof FONTS, fontWeight: TextStyle['fontWeight']): TextStyle {
  const font =
    Platform.OS === 'web'
      ? { fontFamily: `${family}, sans-serif`, fontWeight }
      : { fontFamily: family }
  return { ...font, maxWidth: '100%' }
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
  body: { ...regular, fontSize: 15, lineHeight: 22 },
  note: { ...regular, fontSize: 13, lineHeight: 18 },
  caption: { ...regular, fontSize: 12 },
  tiny: { ...regular, fontSize: 11, lineHeight: 14 },
})

export type TextKind = keyof typeof TYPE_SCALE
