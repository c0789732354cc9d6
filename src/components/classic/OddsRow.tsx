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
      className={`max-w-full gap-1 px-2 ${half ? 'min-w-[50%]' : 'min-w-full'}`}
    >
      <View className="flex-row justify-between gap-2">
        <Text className="type-note shrink">{t('failures.count', { count: failures })}</Text>
        <Text className="type-strong">{percent(share)}</Text>
      </View>
      <View className="h-1 rounded-full bg-border">
        <View className="h-1 rounded-full bg-data" style={{ width: `${share * 100}%` }} />
      </View>
    </View>
  )
}
