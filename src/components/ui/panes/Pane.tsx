import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use, useState, type ReactNode } from 'react'
import { ScrollView, View, type NativeScrollEvent } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { EVERY_FRAME, SIDE_MARGIN } from '@/lib/layout/metrics'
import { usePanes } from '@/lib/layout/usePanes'
import { paneScroll, PaneScrollContext } from './paneScroll'

interface Props {
  /** `both` spans two panes and leaves the side padding to its content. */
  side?: 'first' | 'second' | 'both'
  header?: ReactNode
  /** Spans the top of the pane, with padding of its own. */
  banner?: ReactNode
  dock?: ReactNode
  onScroll?: (scroll: NativeScrollEvent) => void
  /** Where to scroll each time the content is laid out at a new height. */
  offsetFor?: (contentHeight: number) => number
  children: ReactNode
}

export default function Pane(props: Props): ReactNode {
  const { side = 'first', header, banner, dock, onScroll, offsetFor, children } = props
  const { twoPanes, first, second } = usePanes()
  const insets = useSafeAreaInsets()
  const tabBarHeight = use(BottomTabBarHeightContext)
  const [{ scroller, content, controls }] = useState(paneScroll)
  const aboveTabBar = side === 'first' && tabBarHeight !== undefined
  const padding = side === 'second' ? second : first
  const paddingBottom = SIDE_MARGIN + (aboveTabBar ? 0 : insets.bottom)

  // With two panes the tab bar floats over the first, so that the second keeps the full height.
  return (
    <View className="flex-1" style={twoPanes && aboveTabBar && { marginBottom: tabBarHeight }}>
      {header && (
        <View className={side === 'both' ? 'wide:w-1/2' : ''} style={padding}>
          {header}
        </View>
      )}
      {banner}
      <ScrollView
        ref={scroller}
        tabIndex={0}
        scrollEventThrottle={EVERY_FRAME}
        onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent))}
        onContentSizeChange={
          offsetFor &&
          ((_width, height) =>
            scroller.current?.scrollTo({ y: offsetFor(height), animated: false }))
        }
        testID={`pane-${side}`}
      >
        <View
          ref={content}
          collapsable={false}
          className="gap-2"
          style={{ ...(side !== 'both' && padding), paddingBottom }}
        >
          <PaneScrollContext value={controls}>{children}</PaneScrollContext>
        </View>
      </ScrollView>
      {dock && (
        <View className="border-t border-border bg-card py-2" style={padding}>
          {dock}
        </View>
      )}
    </View>
  )
}
