// Lets this file import the app's TypeScript.
import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'
import { LANGUAGES } from './src/lib/i18n/languages'
import { PALETTES } from './src/lib/theme/palette'

const BUNDLE_ID = 'app.raidstoragecalculator'

// Expo's template asks for these. Only a development build needs one, to reach Metro.
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  ...(process.env.APP_VARIANT === 'development' ? [] : ['INTERNET']),
]

const config: ExpoConfig = {
  name: 'RAID Calculator',
  slug: 'raid-storage-calculator',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: PALETTES.light.accent,
    },
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Built with Xcode 27, an app that has not adopted scenes is killed at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: [...LANGUAGES] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.page,
        dark: { image: './assets/splash.png', backgroundColor: PALETTES.dark.page },
      },
    ],
  ],
  experiments: { reactCompiler: true },
}

export default config
