import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

interface Props {
  label: string
  children: ReactNode
}

export default function FigureRow({ label, children }: Props): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text className="type-note max-w-full">{label}</Text>
      {children}
    </View>
  )
}
