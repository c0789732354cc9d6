import type { ReactNode } from 'react'
import { View } from 'react-native'
import { LEVEL_RATINGS, type Level } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import Card from '../ui/Card'
import Rating from './Rating'

interface Props {
  level: Level
}

export default function RatingsCard({ level }: Props): ReactNode {
  const { t } = useWords()
  const { speed, availability } = LEVEL_RATINGS[level]
  return (
    <Card testID="ratings">
      <View className="-mt-1 flex-row flex-wrap items-start gap-y-2">
        <Rating label={t('rating.speed')} rating={speed} />
        <Rating label={t('rating.availability')} rating={availability} />
      </View>
    </Card>
  )
}
