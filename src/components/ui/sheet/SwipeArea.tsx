import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'

export interface SwipeAreaProps {
  onMove: (distance: number) => void
  onRelease: (distance: number) => void
  children: ReactNode
}

export default function SwipeArea({ onMove, onRelease, children }: SwipeAreaProps): ReactNode {
  const swipe = Gesture.Pan()
    .withTestId('sheet-swipe')
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => onMove(event.translationY))
    .onEnd((event, finished) => onRelease(finished ? event.translationY : 0))

  // On Android a modal is a window of its own, so it needs its own gesture root.
  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={swipe}>
        <View cssInterop={false} collapsable={false}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}
