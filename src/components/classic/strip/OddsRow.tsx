import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import { useLargeText } from '@/lib/layout/textRoom'
import AppText from '../../ui/AppText'
import Spoken from '../../ui/Spoken'

interface Props {
  failures: number
  share: number
  half: boolean
}

function OddsRow({ failures, share, half }: Props): ReactNode {
  const { t, percent } = useWords()
  const width = useLargeText() ? 'w-full' : half ? 'w-1/2' : 'w-1/3'
  return (
    <Spoken
      testID={`odds-${failures}`}
      className={`flex-row flex-wrap items-center justify-between gap-x-1 px-1.5 pb-2 web:min-w-min ${width}`}
    >
      <AppText kind="caption">{t('strip.failed', { count: failures })}</AppText>
      <AppText kind="strong">{percent(share)}</AppText>
      <View className="absolute inset-x-1.5 bottom-0 h-1 rounded-full bg-border">
        <View
          testID="odds-bar"
          className="h-1 rounded-full bg-data"
          style={{ width: `${share * 100}%` }}
        />
      </View>
    </Spoken>
  )
}

export default memo(OddsRow)
