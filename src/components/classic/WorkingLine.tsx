import type { ReactNode } from 'react'
import { View } from 'react-native'
import { classicSetup, type ClassicSetup } from '@/stores/classicStore'
import Live from '../Live'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'

interface Props {
  label: string
  how: (setup: ClassicSetup) => ReactNode
  figure: (setup: ClassicSetup) => ReactNode
}

export default function WorkingLine({ label, how, figure }: Props): ReactNode {
  return (
    <Spoken className="flex-row flex-wrap items-center gap-x-3">
      <View className="min-w-[55%] flex-1">
        <AppText kind="note" className="text-ink">
          {label}
        </AppText>
        <AppText kind="caption">
          <Live from={classicSetup}>{how}</Live>
        </AppText>
      </View>
      <AppText kind="value" className="ml-auto max-w-full">
        <Live from={classicSetup}>{figure}</Live>
      </AppText>
    </Spoken>
  )
}
