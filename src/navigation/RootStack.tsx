import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { useMotion } from '@/lib/a11y/useMotion'
import type { StackRoutes } from '@/lib/layout/routes'
import CompareScreen from '@/screens/CompareScreen'
import InfoScreen from '@/screens/InfoScreen'
import MainTabs from './MainTabs'
import { THEMES } from './themes'

const Stack = createNativeStackNavigator<StackRoutes>()

interface Props {
  onReady: () => void
}

export default function RootStack({ onReady }: Props): ReactNode {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light
  const motion = useMotion()

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={onReady}>
      {/* The system's header would centre its title on the fold. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: motion ? 'default' : 'none' }}
      >
        <Stack.Screen name="tabs" component={MainTabs} />
        <Stack.Screen name="compare" component={CompareScreen} />
        <Stack.Screen name="info" component={InfoScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
