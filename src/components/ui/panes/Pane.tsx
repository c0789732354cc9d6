import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use, type ReactNode, type Ref } from 'react'
import { ScrollView, View, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SIDE_MARGIN } from '@/lib/layout/metrics'
import { usePanes } from '@/lib/layout/usePanes'

interface Props {
  /** `both` spans two panes and leaves the side padding to its content. */
  side?: 'first' | 'second' | 'both'
  header?: ReactNode
  /** Spans the top of the pane, with padding of its own. */
  banner?: ReactNode
  dock?: ReactNode
  scrolling?: ScrollViewProps & { ref: Ref<ScrollView> }
  children: ReactNode
}

export default function Pane({
  side = 'first',
  header,
  banner,
  dock,
  scrolling,
  children,
}: Props): ReactNode {
  const { twoPanes, first, second } = usePanes()
  const insets = useSafeAreaInsets()
  const tabBarHeight = use(BottomTabBarHeightContext)
  const aboveTabBar = side === 'first' && tabBarHeight !== undefined

  const content = {
    ...{ first, second, both: null }[side],
    paddingBottom: SIDE_MARGIN + (aboveTabBar ? 0 : insets.bottom),
    gap: 8,
  }

  // With two panes the tab bar floats over the first, so that the second keeps the full height.
  return (
    <View className="flex-1" style={twoPanes && aboveTabBar && { marginBottom: tabBarHeight }}>
      {header && (
        <View
          className={side === 'both' ? 'wide:w-1/2' : ''}
          style={side === 'second' ? second : first}
        >
          {header}
        </View>
      )}
      {banner}
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={50}
        {...scrolling}
        contentContainerStyle={content}
      >
        {children}
      </ScrollView>
      {dock && (
        <View className="border-t border-border bg-card py-2" style={first}>
          {dock}
        </View>
      )}
    </View>
  )
}
