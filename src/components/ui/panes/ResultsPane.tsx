import { useRef, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { usePanes } from '@/lib/layout/usePanes'
import Pane from './Pane'

/** From the top of the result card to the top of its figures. */
const FIGURES_INSET = 34

interface Props {
  /** Only the single pane has one. */
  title?: ReactNode
  /** Shown at the top once the figures of the first card have scrolled away. */
  pinned: ReactNode
  alwaysPinned?: boolean
  dock?: ReactNode
  children: ReactNode
}

export default function ResultsPane({
  title,
  pinned,
  alwaysPinned,
  dock,
  children,
}: Props): ReactNode {
  const { twoPanes, first, second } = usePanes()
  const [away, setAway] = useState(false)
  const titleHeight = useRef(0)

  const banner = (alwaysPinned || away) && (
    <View
      className={`border-b border-border bg-page py-2 ${alwaysPinned ? '' : 'absolute inset-x-0 top-0 z-10'}`}
      style={twoPanes ? second : first}
    >
      {pinned}
    </View>
  )

  return (
    <Pane
      side={twoPanes ? 'second' : 'first'}
      banner={banner}
      dock={dock}
      onScroll={({ contentOffset }) =>
        setAway(contentOffset.y > titleHeight.current + FIGURES_INSET)
      }
    >
      <View
        className="min-h-1"
        onLayout={({ nativeEvent }) => (titleHeight.current = nativeEvent.layout.height)}
      >
        {title}
      </View>
      {children}
    </Pane>
  )
}
