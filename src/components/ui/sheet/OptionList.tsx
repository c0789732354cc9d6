import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import MoreCue from './MoreCue'
import type { Option } from './option'
import OptionChip, { type Columns } from './OptionChip'
import OptionRow from './OptionRow'
import { useListScroll } from './useListScroll'

interface Props<Value> {
  options: Option<Value>[]
  chosen: Value | undefined
  columns?: Columns
  header?: ReactNode
  onPick: (value: Value) => void
}

export default function OptionList<Value>(props: Props<Value>): ReactNode {
  const { options, chosen, columns, header, onPick } = props
  const { scrolling, onOptionsLayout, onChosenLayout, moreAbove, moreBelow } = useListScroll()

  return (
    <View className="shrink">
      <ScrollView {...scrolling} keyboardShouldPersistTaps="handled" testID="options">
        {header}
        <View
          role="radiogroup"
          onLayout={onOptionsLayout}
          className={columns && 'flex-row flex-wrap'}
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
              <OptionChip key={position} {...option} columns={columns} />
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
