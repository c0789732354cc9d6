import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import AppText from '../../ui/AppText'
import Spoken from '../../ui/Spoken'

interface Props {
  failures: number
  share: number
  half: boolean
}

export default function OddsRow({ failures, share, half }: Props): ReactNode {
  const { t, percent } = useWords()
  return (
    <Spoken
      testID={`odds-${failures}`}
      className={`flex-row flex-wrap items-start justify-between gap-x-2 gap-y-1 px-2 ${half ? 'w-1/2' : 'w-full'}`}
    >
      <AppText kind="note" className="max-w-full">
        {t('failures.count', { count: failures })}
      </AppText>
      <AppText kind="strong">{percent(share)}</AppText>
      <View className="h-1 w-full rounded-full bg-border">
        <View className="h-1 rounded-full bg-data" style={{ width: `${share * 100}%` }} />
      </View>
    </Spoken>
  )
}
