import type { ReactNode } from 'react'
import { Text, View } from 'react-native'
import { classicSetup, type ClassicSetup } from '@/stores/classicStore'
import Live from '../Live'

interface Props {
  label: string
  how: (setup: ClassicSetup) => ReactNode
  figure: (setup: ClassicSetup) => ReactNode
}

export default function WorkingLine({ label, how, figure }: Props): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3">
      <View className="min-w-[55%] flex-1">
        <Text className="type-note text-ink">{label}</Text>
        <Text className="type-caption">
          <Live from={classicSetup}>{how}</Live>
        </Text>
      </View>
      <Text className="type-value ml-auto max-w-full">
        <Live from={classicSetup}>{figure}</Live>
      </Text>
    </View>
  )
}
