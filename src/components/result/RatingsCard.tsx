import type { ReactNode } from 'react'
import { View } from 'react-native'
import { LEVEL_RATINGS, type Level } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import AppText from '../ui/AppText'
import Card from '../ui/Card'
import Rating from './Rating'

const COLUMN = 'min-w-[46%] max-w-full grow gap-0.5'

interface Props {
  level: Level
  underSpeed?: ReactNode
  underAvailability?: ReactNode
  note: string
}

export default function RatingsCard({
  level,
  underSpeed,
  underAvailability,
  note,
}: Props): ReactNode {
  const { t } = useWords()
  const { speed, availability } = LEVEL_RATINGS[level]
  return (
    <Card testID="ratings">
      <View className="-mt-1 flex-row flex-wrap items-start gap-x-4 gap-y-2">
        <View className={COLUMN}>
          <Rating label={t('rating.speed')} rating={speed} />
          {underSpeed}
        </View>
        <View className={COLUMN}>
          <Rating label={t('rating.availability')} rating={availability} />
          {underAvailability}
        </View>
      </View>
      <AppText kind="caption">{note}</AppText>
    </Card>
  )
}
