import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useEffect, type ReactNode } from 'react'
import ClassicInfoPane from '@/components/classic/ClassicInfoPane'
import InfoPane from '@/components/learn/InfoPane'
import Screen from '@/components/ui/panes/Screen'
import type { StackRoutes } from '@/lib/layout/routes'
import { usePanes } from '@/lib/layout/usePanes'

type Props = NativeStackScreenProps<StackRoutes, 'info'>

export default function InfoScreen({ navigation, route }: Props): ReactNode {
  const { topic, from } = route.params
  const { twoPanes } = usePanes()

  // With room for two panes the sheet moves into the tab that opened it, beside the results.
  useEffect(() => {
    if (twoPanes) navigation.popTo('tabs', { screen: from, params: { topic } })
  }, [twoPanes, topic, from, navigation])

  return (
    <Screen>
      {from === 'classic' ? (
        <ClassicInfoPane onBack={navigation.goBack} />
      ) : (
        <InfoPane topic={topic} onBack={navigation.goBack} />
      )}
    </Screen>
  )
}
