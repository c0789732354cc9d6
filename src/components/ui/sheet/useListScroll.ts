import { useRef, useState, type Ref } from 'react'
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native'
import { useMotion } from '@/lib/a11y/useMotion'
import { EVERY_FRAME } from '@/lib/layout/metrics'

const SLACK = 4
/** Of the list's height, so that a row that was cut off comes whole into view. */
const PAGE = 0.75

interface ListScroll {
  scrolling: ScrollViewProps & { ref: Ref<ScrollView> }
  onOptionsLayout: (event: LayoutChangeEvent) => void
  onChosenLayout: (event: LayoutChangeEvent) => void
  moreAbove: boolean
  moreBelow: boolean
  turnPage: (direction: 1 | -1) => void
}

/** Keeps a list's chosen option or its top in view as it opens or is resized, and tells where it has more. */
export function useListScroll(keepInView: 'chosen' | 'top'): ListScroll {
  const list = useRef<ScrollView>(null)
  const known = useRef({
    viewport: 0,
    content: 0,
    offset: 0,
    optionsTop: -1,
    chosenMiddle: 0,
    centred: false,
  })
  const [moreAbove, setMoreAbove] = useState(false)
  const [moreBelow, setMoreBelow] = useState(false)
  const motion = useMotion()

  const scrollTo = (wanted: number, animated: boolean): void => {
    const { viewport, content, offset } = known.current
    const y = Math.max(Math.min(wanted, content - viewport), 0)
    if (y !== offset) list.current?.scrollTo({ y, animated })
  }

  // The measures arrive one by one, in an order that differs between platforms.
  const learn = (measures: Partial<typeof known.current>): void => {
    const { viewport, content, offset, optionsTop, chosenMiddle, centred } = Object.assign(
      known.current,
      measures,
    )
    if (viewport === 0 || content === 0) return
    setMoreAbove(offset > SLACK)
    setMoreBelow(offset + viewport < content - SLACK)
    if (keepInView === 'top') return measures.viewport ? scrollTo(0, false) : undefined
    if (centred || optionsTop < 0 || chosenMiddle === 0) return
    known.current.centred = true
    scrollTo(optionsTop + chosenMiddle - viewport / 2, false)
  }

  return {
    scrolling: {
      ref: list,
      scrollEventThrottle: EVERY_FRAME,
      onLayout: ({ nativeEvent }) => learn({ viewport: nativeEvent.layout.height, centred: false }),
      onContentSizeChange: (_width, content) => learn({ content }),
      onScroll: ({ nativeEvent }) => learn({ offset: nativeEvent.contentOffset.y }),
    },
    onOptionsLayout: ({ nativeEvent }) => learn({ optionsTop: nativeEvent.layout.y }),
    onChosenLayout: ({ nativeEvent: { layout } }) =>
      learn({ chosenMiddle: layout.y + layout.height / 2 }),
    moreAbove,
    moreBelow,
    turnPage: (direction) => {
      const { offset, viewport } = known.current
      scrollTo(offset + direction * PAGE * viewport, motion)
    },
  }
}
