import { useTheme } from '@react-navigation/native'
import { PALETTES, type Palette } from './palette'

/** For drawings and native props, which cannot take a class. */
export function usePalette(): Palette {
  return useTheme().dark ? PALETTES.dark : PALETTES.light
}
