import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'
import { GUTTER, TWO_PANE_WIDTH } from './src/lib/layout/metrics'
import { PALETTES, type Palette } from './src/lib/theme/palette'

const forWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web'

function variablesOf(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${token}`, hex]))
}

/** Each weight is a family of its own: Android drops a loaded font that is given a weight. */
function font(family: string, fontWeight: string): Record<string, string> {
  return forWeb
    ? { fontFamily: `${family}, sans-serif`, fontWeight, fontSynthesis: 'none' }
    : { fontFamily: family }
}

const regular = font('Inter_400Regular', '400')
const bold = font('Inter_700Bold', '700')
const heavy = font('Inter_800ExtraBold', '800')

const ink = 'var(--ink)'
const secondary = 'var(--secondary)'

// Each line height comes to whole points, so that a measured card is exactly as tall as it is.
const TEXT_STYLES = {
  '.type-hero': { ...heavy, fontSize: '40px', color: ink },
  '.type-title': { ...heavy, fontSize: '26px', color: ink },
  '.type-figure': { ...bold, fontSize: '20px', color: ink },
  '.type-section': { ...bold, fontSize: '16px', color: ink },
  '.type-value': { ...bold, fontSize: '15px', color: ink },
  '.type-body': { ...regular, fontSize: '15px', lineHeight: '1.467', color: ink },
  '.type-note': { ...regular, fontSize: '13px', lineHeight: '1.385', color: secondary },
  '.type-strong': { ...bold, fontSize: '13px', color: ink },
  '.type-caption': { ...regular, fontSize: '12px', color: secondary },
  '.type-tiny': { ...regular, fontSize: '11px', lineHeight: '1.273', color: secondary },
}

const WEB_STYLES = {
  ':root': { colorScheme: 'light dark', background: 'var(--page)' },
  // As on a phone: the app keeps its controls in place itself.
  '*': { overflowAnchor: 'none' },
  // Takes a hidden tab or card out of a browser's focus order and keeps its layout.
  '[aria-hidden=true] .screen, .stowed': { contentVisibility: 'hidden' },
}

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // React Native's web build has its own reset.
  corePlugins: { preflight: false },
  theme: {
    screens: { roomy: '380px', wide: `${TWO_PANE_WIDTH}px` },
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
    },
    extend: {
      spacing: { touch: '44px', gutter: `${GUTTER / 2}px` },
      borderRadius: { field: '10px', card: '12px', sheet: '20px' },
    },
  },
  plugins: [
    plugin(({ addBase, addComponents }) => {
      addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
      })
      if (forWeb) addBase(WEB_STYLES)
      addComponents(TEXT_STYLES)
    }),
  ],
} satisfies Config
