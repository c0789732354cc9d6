import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

interface Props {
  label: string
  how: string
  figure: string
}

export default function WorkingLine({ label, how, figure }: Props): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text className="type-note text-ink">{label}</Text>
        <Text className="type-caption">{how}</Text>
      </View>
      <Text className="type-value max-w-[45%] text-right">{figure}</Text>
    </View>
  )
}
