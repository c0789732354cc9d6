import type { ReactNode } from 'react'
import { View } from 'react-native'

interface Props {
  /** The share of a row that no field takes, in percent, so that the last field keeps its width. */
  blank?: number
  children: ReactNode
}

export default function FieldGrid({ blank = 0, children }: Props): ReactNode {
  return (
    <View className="-mx-1 -mb-1.5 flex-row flex-wrap items-end">
      {children}
      <View style={{ width: `${blank}%` }} />
    </View>
  )
}
