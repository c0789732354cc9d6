import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useState, type ReactNode } from 'react'
import type { TabRoutes } from '@/lib/layout/routes'
import ClassicScreen from '@/screens/ClassicScreen'
import LearnScreen from '@/screens/LearnScreen'
import NasScreen from '@/screens/NasScreen'
import { changePrefs, usePrefsStore } from '@/stores/prefsStore'
import TabBar from './TabBar'

const Tabs = createBottomTabNavigator<TabRoutes>()

const KEEP_TOPIC = { merge: true }

const lastTab = (): keyof TabRoutes => usePrefsStore.getState().tab

export default function MainTabs(): ReactNode {
  const [firstTab] = useState(lastTab)
  return (
    <Tabs.Navigator
      initialRouteName={firstTab}
      // Else Android's Back visits the first tab on its way out, and that is stored as the last.
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({ focus: () => changePrefs({ tab: route.name }) })}
      tabBar={({ state, navigation }) => (
        <TabBar
          index={state.index}
          onPick={(tab) => navigation.navigate(tab, undefined, KEEP_TOPIC)}
        />
      )}
    >
      <Tabs.Screen name="classic" component={ClassicScreen} />
      <Tabs.Screen name="nas" component={NasScreen} />
      <Tabs.Screen name="learn" component={LearnScreen} />
    </Tabs.Navigator>
  )
}
