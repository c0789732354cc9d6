import { useRef, useState, type Ref } from 'react'
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native'
import { EVERY_FRAME } from '@/lib/layout/metrics'

const SLACK = 4

interface ListScroll {
  scrolling: ScrollViewProps & { ref: Ref<ScrollView> }
  onOptionsLayout: (event: LayoutChangeEvent) => void
  onChosenLayout: (event: LayoutChangeEvent) => void
  moreAbove: boolean
  moreBelow: boolean
}

/** Opens a list with its chosen option in view, and tells on which sides it has more. */
export function useListScroll(): ListScroll {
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

  // The measures arrive one by one, in an order that differs between platforms.
  const learn = (measures: Partial<typeof known.current>): void => {
    const { viewport, content, offset, optionsTop, chosenMiddle, centred } = Object.assign(
      known.current,
      measures,
    )
    if (viewport === 0 || content === 0) return
    setMoreAbove(offset > SLACK)
    setMoreBelow(offset + viewport < content - SLACK)
    if (centred || optionsTop < 0 || chosenMiddle === 0) return
    known.current.centred = true
    const y = Math.min(optionsTop + chosenMiddle - viewport / 2, content - viewport)
    if (y > 0) list.current?.scrollTo({ y, animated: false })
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
  }
}
