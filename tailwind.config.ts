import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'
import { ROOMY_WIDTH, TOUCH_SIZE, TWO_PANE_WIDTH } from './src/lib/layout/metrics'
import { PALETTES, type Palette } from './src/lib/theme/palette'

const forWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web'

function variablesOf(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${token}`, hex]))
}

const WEB_STYLES = {
  ':root': { colorScheme: 'light dark', background: 'var(--page)', fontSynthesis: 'none' },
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
    screens: { roomy: `${ROOMY_WIDTH}px`, wide: `${TWO_PANE_WIDTH}px` },
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
    },
    extend: {
      spacing: { touch: `${TOUCH_SIZE}px` },
      borderRadius: { field: '10px', sheet: '20px' },
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
      })
      if (forWeb) addBase(WEB_STYLES)
    }),
  ],
} satisfies Config
