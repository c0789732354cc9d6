import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { longestOf } from '@/lib/layout/textWidth'
import { usePanes } from '@/lib/layout/usePanes'
import { useSheetRoom } from '@/lib/layout/useSheetRoom'
import { useCellStyle } from '../useCellStyle'
import MoreCue from './MoreCue'
import type { Option } from './option'
import OptionChip from './OptionChip'
import OptionRow from './OptionRow'
import { useListScroll } from './useListScroll'

export interface OptionListProps<Value> {
  options: Option<Value>[]
  chosen: Value | undefined
  /** Chips in a grid of at most this many columns, in place of rows. */
  columns?: number
  /** Above the options. */
  header?: ReactNode
  /** Stays in view above the keyboard. */
  field?: ReactNode
  onPick: (value: Value) => void
}

export default function OptionList<Value>(props: OptionListProps<Value>): ReactNode {
  const { options, chosen, columns, header, field, onPick } = props
  const { fieldScrolls, typing } = useSheetRoom()
  const { scrolling, onOptionsLayout, onChosenLayout, moreAbove, moreBelow, turnPage } =
    useListScroll(field && fieldScrolls ? 'top' : 'chosen')
  const cued = (moreAbove || moreBelow) && !typing
  const longest = longestOf(options.map(({ name }) => name))
  const cell = useCellStyle(longest, columns ?? 1, usePanes().resultsWidth)

  return (
    <>
      <View className={`shrink ${cued ? 'py-3' : ''}`}>
        <ScrollView {...scrolling} keyboardShouldPersistTaps="handled" testID="options">
          {fieldScrolls && field}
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
        {cued && moreAbove && <MoreCue side="above" onPress={() => turnPage(-1)} />}
        {cued && moreBelow && <MoreCue side="below" onPress={() => turnPage(1)} />}
      </View>
      {!fieldScrolls && field}
    </>
  )
}
