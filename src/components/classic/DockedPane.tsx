import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import type { OpenPicker } from '@/lib/input/usePicker'
import { useTallest } from '@/lib/layout/useTallest'
import ResultsPane from '../ui/panes/ResultsPane'
import ClassicInputs from './ClassicInputs'
import type { ClassicPickerName } from './ClassicPicker'
import ClassicPinned from './ClassicPinned'

const LARGEST_DOCK_SHARE = 0.4
const DOCK_PADDING = 17
const ONE_ROW_WIDTH = 620

/** Stands in until the inputs are measured, so that large text rarely starts in the wrong place. */
const USUAL_ROW_HEIGHT = 68

interface Props {
  title: ReactNode
  onOpen: OpenPicker<ClassicPickerName>
  children: ReactNode
}

/** One pane with the inputs docked under the results, or after them where they would crowd them. */
export default function DockedPane({ title, onOpen, children }: Props): ReactNode {
  const { width, height, fontScale } = useWindowDimensions()
  const oneRow = width >= ONE_ROW_WIDTH * fontScale
  // The tallest so far in this shape of window, so that a tap never sends the inputs back.
  const [tallest, measure] = useTallest(`${width} at ${fontScale}`)
  const inputsHeight = tallest ?? USUAL_ROW_HEIGHT * (oneRow ? 1 : 2) * fontScale
  const docked = inputsHeight + DOCK_PADDING <= height * LARGEST_DOCK_SHARE

  const inputs = (
    <View testID="classic-inputs" onLayout={measure}>
      <ClassicInputs oneRow={oneRow} onOpen={onOpen} />
    </View>
  )

  return (
    <ResultsPane
      title={title}
      pinned={<ClassicPinned />}
      alwaysPinned={!docked}
      dock={docked && inputs}
    >
      {children}
      {!docked && inputs}
    </ResultsPane>
  )
}
