import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GUTTER, SIDE_MARGIN, TWO_PANE_WIDTH } from './metrics'

export interface PanePadding {
  paddingLeft: number
  paddingRight: number
}

interface Panes {
  twoPanes: boolean
  /** The only pane, or the left of two. */
  first: PanePadding
  second: PanePadding
  /** The room for content in the pane that holds results. */
  resultsWidth: number
}

/** Side padding that clears notches and, with two panes, the fold. */
export function usePanes(): Panes {
  const { width } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const twoPanes = width >= TWO_PANE_WIDTH
  const left = insets.left + SIDE_MARGIN
  const right = insets.right + SIDE_MARGIN
  return {
    twoPanes,
    first: { paddingLeft: left, paddingRight: twoPanes ? GUTTER / 2 : right },
    second: { paddingLeft: GUTTER / 2, paddingRight: right },
    resultsWidth: twoPanes ? (width - GUTTER) / 2 - right : width - left - right,
  }
}
