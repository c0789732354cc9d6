import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useTallest } from '@/lib/layout/useTallest'

interface Props {
  /** When this changes, the card may shrink again. */
  until: string
  children: ReactNode
}

/** At the top of a pane no scroll can make up for a card that shrinks, so this one does not. */
export default function NeverShorter({ until, children }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  const shape = `${until} in ${width} at ${fontScale}`
  const [minHeight, measure] = useTallest(shape)
  return (
    <View testID="held-height" style={{ minHeight }}>
      {/* Keyed, since a view that keeps its height reports no layout. */}
      <View key={shape} onLayout={measure} className="absolute inset-0" />
      {children}
    </View>
  )
}
