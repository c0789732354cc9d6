import { useRef, type ReactNode } from 'react'
import { View } from 'react-native'
import type { SwipeAreaProps } from './SwipeArea'

/** Spares the web build gesture-handler and reanimated, which would nearly double it. */
export default function SwipeArea({ onMove, onRelease, children }: SwipeAreaProps): ReactNode {
  const startY = useRef(0)
  return (
    <View
      className="touch-none select-none"
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        startY.current = nativeEvent.pageY
      }}
      onResponderMove={({ nativeEvent }) => onMove(nativeEvent.pageY - startY.current)}
      onResponderRelease={({ nativeEvent }) => onRelease(nativeEvent.pageY - startY.current)}
      onResponderTerminate={() => onRelease(0)}
    >
      {children}
    </View>
  )
}
