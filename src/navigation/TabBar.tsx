import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs'
import { use, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TABS, type Tab } from '@/lib/layout/routes'
import { usePanes } from '@/lib/layout/usePanes'
import TabButton from './TabButton'

const FLOATING_MARGIN = 6

interface Props {
  index: number
  onPick: (tab: Tab) => void
}

/** With two panes it is a card under the first alone, which keeps the middle tab off the fold. */
export default function TabBar({ index, onPick }: Props): ReactNode {
  const { twoPanes, first } = usePanes()
  const { left, right, bottom } = useSafeAreaInsets()
  const reportHeight = use(BottomTabBarHeightCallbackContext)

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      testID="tab-bar"
      className="bg-page wide:absolute wide:bottom-0 wide:left-0 wide:w-1/2"
      style={
        twoPanes && {
          ...first,
          paddingTop: FLOATING_MARGIN,
          paddingBottom: Math.max(bottom, FLOATING_MARGIN),
        }
      }
    >
      <View
        role="tablist"
        className="flex-row justify-around border-t border-border wide:rounded-sheet wide:border wide:bg-card"
        style={!twoPanes && { paddingLeft: left, paddingRight: right, paddingBottom: bottom }}
      >
        {TABS.map((tab, position) => (
          <TabButton key={tab} tab={tab} active={position === index} onPick={onPick} />
        ))}
      </View>
    </View>
  )
}
