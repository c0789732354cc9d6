import type { ReactNode } from 'react'
import { View } from 'react-native'
import AppText from '../AppText'
import Touchable from '../Touchable'

interface Props<Value> {
  values: Value[]
  chosen: Value
  labelOf: (value: Value) => string
  /** A class that sets the least width of a chip, and so the number of columns. */
  chipWidth: string
  onPick: (value: Value) => void
}

export default function OptionChips<Value extends number | null>(props: Props<Value>): ReactNode {
  const { values, chosen, labelOf, chipWidth, onPick } = props
  return (
    <View role="radiogroup" className="flex-row flex-wrap">
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onPick(value)}
          testID={`option-${value ?? 'empty'}`}
          className={`m-[0.6%] min-h-[46px] items-center justify-center rounded-field border px-1 ${chipWidth} ${value === chosen ? 'border-accent bg-accent' : 'border-border bg-field'}`}
        >
          <AppText kind="value" className={value === chosen ? 'text-on-accent' : ''}>
            {labelOf(value)}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}
