import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native'
import { PALETTES, type Palette } from '@/lib/theme/palette'

function withPalette(theme: Theme, { page }: Palette): Theme {
  return { ...theme, colors: { ...theme.colors, background: page, card: page } }
}

export const THEMES = {
  light: withPalette(DefaultTheme, PALETTES.light),
  dark: withPalette(DarkTheme, PALETTES.dark),
}
