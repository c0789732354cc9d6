import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

interface Props {
  /** One Pane, or two that then share the width equally. */
  children: ReactNode
}

export default function Screen({ children }: Props): ReactNode {
  const { top } = useSafeAreaInsets()
  return (
    <View className="screen flex-1 flex-row bg-page" style={{ paddingTop: top }}>
      {children}
    </View>
  )
}
