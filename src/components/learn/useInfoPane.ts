import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'
import type { StackRoutes, TabRoutes } from '@/lib/layout/routes'
import { usePanes } from '@/lib/layout/usePanes'
import type { Topic } from '@/lib/topics/names'
import { markPlace } from '@/stores/readingStore'

interface InfoPane {
  topic: Topic | undefined
  show: (topic: Topic) => void
  hide: () => void
}

/** A tab's info sheet: a pane beside the results where there is room, else a pushed screen. */
export function useInfoPane(): InfoPane {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes & TabRoutes>>()
  const { name: from, params } = useRoute<RouteProp<TabRoutes>>()
  const { twoPanes } = usePanes()
  const topic = params?.topic

  // Rotating to one pane carries an open sheet over; InfoScreen carries it back.
  useEffect(() => {
    if (twoPanes || !topic) return
    navigation.setParams({ topic: undefined })
    if (navigation.isFocused()) navigation.navigate('info', { topic, from })
  }, [twoPanes, topic, from, navigation])

  useEffect(() => {
    if (!topic || Platform.OS !== 'android') return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false
      navigation.setParams({ topic: undefined })
      return true
    })
    return () => listener.remove()
  }, [topic, navigation])

  return {
    topic: twoPanes ? topic : undefined,
    show: (chosen) => {
      if (chosen !== topic) markPlace(chosen, 0)
      if (twoPanes) navigation.setParams({ topic: chosen })
      else navigation.navigate('info', { topic: chosen, from })
    },
    hide: () => navigation.setParams({ topic: undefined }),
  }
}
