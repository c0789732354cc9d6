import type { LayoutChangeEvent } from 'react-native'

/** What a choice shows. */
export interface Choice {
  name: string
  /** A figure that stands out, before the details. */
  lead?: string
  detail?: string
  caution?: string
  /** Null marks a choice that has no figure because it cannot run. */
  figure?: string | null
  /** Under the figure. */
  note?: string
  /** In place of the text, where that alone would not make sense aloud. */
  spoken?: string
}

export interface Option<Value> extends Choice {
  value: Value
  /** In place of `option-<value>`. */
  testID?: string
}

export interface OptionProps extends Choice {
  chosen: boolean
  onPress: () => void
  onLayout?: (event: LayoutChangeEvent) => void
  testID: string
}
