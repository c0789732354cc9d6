import './global.css'
import { useFonts } from 'expo-font'
import { hide as hideSplash } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useColorScheme } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import PickerHost from '@/components/ui/sheet/PickerHost'
import WordsProvider from '@/lib/i18n/WordsProvider'
import TextRoomProvider from '@/lib/layout/TextRoomProvider'
import { FONTS } from '@/lib/theme/fonts'
import { PALETTES } from '@/lib/theme/palette'
import { PaletteContext } from '@/lib/theme/usePalette'
import { deviceStorage, type KeyValueStorage } from '@/lib/storage/deviceStorage'
import RootStack from '@/navigation/RootStack'
import CrashScreen from '@/screens/CrashScreen'
import { usePrefsStore } from '@/stores/prefsStore'
import { useStoredRecords } from '@/stores/records'

interface Props {
  storage?: KeyValueStorage
}

export default function App({ storage = deviceStorage }: Props): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS)
  const restored = useStoredRecords(storage)
  const language = usePrefsStore((prefs) => prefs.language)
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light
  if (!restored || !(fontsLoaded || fontError)) return null

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <PaletteContext value={palette}>
        <WordsProvider choice={language}>
          <TextRoomProvider>
            <ErrorBoundary FallbackComponent={CrashScreen} onError={() => hideSplash()}>
              <PickerHost>
                <RootStack onReady={hideSplash} />
              </PickerHost>
            </ErrorBoundary>
          </TextRoomProvider>
        </WordsProvider>
      </PaletteContext>
    </SafeAreaProvider>
  )
}
