import { useState, type ReactNode } from 'react'
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native'
import Pane from '../ui/panes/Pane'
import ClassicPinned from './ClassicPinned'

const LARGEST_DOCK_SHARE = 0.4
const DOCK_PADDING = 17

/** Stands in until the inputs are measured, so that large text rarely starts in the wrong place. */
const USUAL_INPUTS_HEIGHT = 136

interface Props {
  inputs: ReactNode
  children: ReactNode
}

/** One pane with the inputs docked under the results, or after them where they would crowd them. */
export default function DockedPane({ inputs, children }: Props): ReactNode {
  const { width, height, fontScale } = useWindowDimensions()
  const shape = `${width} at ${fontScale}`

  // The tallest so far in this shape of window, so that a tap never sends the inputs back.
  const [tallest, setTallest] = useState<Record<string, number | undefined>>({})
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height > (tallest[shape] ?? 0)) setTallest({ [shape]: layout.height })
  }

  const inputsHeight = tallest[shape] ?? USUAL_INPUTS_HEIGHT * fontScale
  const docked = inputsHeight + DOCK_PADDING <= height * LARGEST_DOCK_SHARE
  const measured = (
    <View testID="classic-inputs" onLayout={measure}>
      {inputs}
    </View>
  )

  return (
    <Pane dock={docked ? measured : <ClassicPinned />}>
      {children}
      {!docked && measured}
    </Pane>
  )
}
