import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { longestOf } from '@/lib/layout/textWidth'
import { usePanes } from '@/lib/layout/usePanes'
import { useCellStyle } from '../useCellStyle'
import MoreCue from './MoreCue'
import type { Option } from './option'
import OptionChip from './OptionChip'
import OptionRow from './OptionRow'
import { useListScroll } from './useListScroll'

interface Props<Value> {
  options: Option<Value>[]
  chosen: Value | undefined
  columns?: number
  header?: ReactNode
  onPick: (value: Value) => void
}

export default function OptionList<Value>(props: Props<Value>): ReactNode {
  const { options, chosen, columns, header, onPick } = props
  const { scrolling, onOptionsLayout, onChosenLayout, moreAbove, moreBelow } = useListScroll()
  const longest = longestOf(options.map(({ name }) => name))
  const cell = useCellStyle(longest, columns ?? 1, usePanes().resultsWidth)

  return (
    <View className="shrink">
      <ScrollView {...scrolling} keyboardShouldPersistTaps="handled" testID="options">
        {header}
        <View
          role="radiogroup"
          onLayout={onOptionsLayout}
          className={columns ? 'flex-row flex-wrap' : ''}
        >
          {options.map(({ value, testID, ...choice }, position) => {
            const option = {
              ...choice,
              chosen: value === chosen,
              onPress: () => onPick(value),
              onLayout: value === chosen ? onChosenLayout : undefined,
              testID: testID ?? `option-${value}`,
            }
            return columns ? (
              <OptionChip key={position} {...option} cell={cell} />
            ) : (
              <OptionRow key={position} {...option} />
            )
          })}
        </View>
      </ScrollView>
      {moreAbove && <MoreCue side="above" />}
      {moreBelow && <MoreCue side="below" />}
    </View>
  )
}
