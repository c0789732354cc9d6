import type { ReactNode } from 'react'
import { Text, View } from 'react-native'
import { useWords } from '@/lib/i18n/words'

interface Props {
  failures: number
  share: number
  half: boolean
}

export default function OddsRow({ failures, share, half }: Props): ReactNode {
  const { t, percent } = useWords()
  return (
    <View
      accessible
      testID={`odds-${failures}`}
      className={`flex-row flex-wrap items-start justify-between gap-x-2 gap-y-1 px-2 ${half ? 'w-1/2' : 'w-full'}`}
    >
      <Text className="type-note max-w-full">{t('failures.count', { count: failures })}</Text>
      <Text className="type-strong">{percent(share)}</Text>
      <View className="h-1 w-full rounded-full bg-border">
        <View className="h-1 rounded-full bg-data" style={{ width: `${share * 100}%` }} />
      </View>
    </View>
  )
}
