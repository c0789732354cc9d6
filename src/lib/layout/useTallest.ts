import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

/** The greatest height measured since `shape` last changed, and the handler that measures it. */
export function useTallest(
  shape: string,
): [number | undefined, (event: LayoutChangeEvent) => void] {
  const [tallest, setTallest] = useState<Record<string, number | undefined>>({})
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height > (tallest[shape] ?? 0)) setTallest({ [shape]: layout.height })
  }
  return [tallest[shape], measure]
}
