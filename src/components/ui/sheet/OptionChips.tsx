import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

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
        <Pressable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onPick(value)}
          testID={`option-${value ?? 'empty'}`}
          className={`m-[0.6%] min-h-[46px] items-center justify-center rounded-field border px-1 active:opacity-60 ${chipWidth} ${value === chosen ? 'border-accent bg-accent' : 'border-border bg-field'}`}
        >
          <Text className={value === chosen ? 'type-value text-on-accent' : 'type-value'}>
            {labelOf(value)}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
