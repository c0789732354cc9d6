import type { ReactNode } from 'react'
import { View } from 'react-native'

interface Props {
  children: ReactNode
}

export default function FieldGrid({ children }: Props): ReactNode {
  return <View className="-mx-1 flex-row flex-wrap items-end gap-y-1.5">{children}</View>
}
