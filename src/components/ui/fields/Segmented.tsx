import type { ReactNode } from 'react'
import { View } from 'react-native'
import { choiceState } from '@/lib/a11y/states'
import AppText from '../AppText'
import Touchable from '../Touchable'

interface Props<Value> {
  label: string
  options: { value: Value; name: string }[]
  chosen: Value
  /** Takes a row of its own, above a list. On a phone, segments that grow always do. */
  fills?: boolean
  onPick: (value: Value) => void
  /** Each segment's is `<testID>-<value>`. */
  testID: string
}

export default function Segmented<Value extends string>({
  label,
  options,
  chosen,
  fills,
  onPick,
  testID,
}: Props<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`max-w-full flex-row flex-wrap overflow-hidden rounded-field border border-border bg-field ${fills ? 'mx-0.5 mb-1' : ''}`}
    >
      {options.map(({ value, name }) => (
        <Touchable
          key={value}
          {...choiceState(value === chosen)}
          onPress={() => onPick(value)}
          testID={`${testID}-${value}`}
          className={`min-h-touch min-w-touch max-w-full justify-center px-2 ${fills ? 'grow' : ''} ${value === chosen ? 'bg-data-tint' : 'bg-field'}`}
        >
          <AppText kind="strong" color={value === chosen ? 'accent' : 'ink'} align="center">
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}
