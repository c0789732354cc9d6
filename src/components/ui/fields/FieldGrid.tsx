import type { ReactNode } from 'react'
import { View } from 'react-native'

interface Props {
  children: ReactNode
}

export default function FieldGrid({ children }: Props): ReactNode {
  return (
    <View className="-mx-1 -mb-1.5 flex-row flex-wrap items-end">
      {children}
      {/* Holds a last, odd field to half a row. */}
      <View className="min-w-[50%] grow" />
    </View>
  )
}
