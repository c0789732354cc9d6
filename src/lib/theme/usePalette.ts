import { createContext, use } from 'react'
import { PALETTES, type Palette } from './palette'

export const PaletteContext = createContext(PALETTES.light)

/** For text, drawings and native props, which take no class for their colour. */
export function usePalette(): Palette {
  return use(PaletteContext)
}
