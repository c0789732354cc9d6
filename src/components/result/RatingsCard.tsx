import type { ReactNode } from 'react'
import { View } from 'react-native'
import { LEVEL_RATINGS, type Level } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { useTextRoom } from '@/lib/layout/textRoom'
import AppText from '../ui/AppText'
import Card from '../ui/Card'
import Rating from './Rating'

const COLUMN = 'max-w-full grow gap-0.5 web:min-w-min'
/** At ordinary text size. Set, so that a longer figure does not stack the columns. */
const WIDTHS = { speed: 128, availability: 154 }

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
  const { fontScale } = useTextRoom()
  const { speed, availability } = LEVEL_RATINGS[level]
  return (
    <Card testID="ratings">
      <View className="-mt-1 flex-row flex-wrap items-start gap-x-3.5 gap-y-2">
        <View className={COLUMN} style={{ flexBasis: WIDTHS.speed * fontScale }}>
          <Rating label={t('rating.speed')} rating={speed} />
          {underSpeed}
        </View>
        <View className={COLUMN} style={{ flexBasis: WIDTHS.availability * fontScale }}>
          <Rating label={t('rating.availability')} rating={availability} />
          {underAvailability}
        </View>
      </View>
      <AppText kind="caption">{note}</AppText>
    </Card>
  )
}
