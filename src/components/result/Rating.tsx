import type { ReactNode } from 'react'
import { Text, View } from 'react-native'
import { countsIn, TOP_RATING } from '@/engine'
import { useWords } from '@/lib/i18n/words'

const STEPS = countsIn({ min: 1, max: TOP_RATING })

interface Props {
  label: string
  rating: number
}

export default function Rating({ label, rating }: Props): ReactNode {
  const { t } = useWords()
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.spoken', { label, rating, top: TOP_RATING })}
      className="min-w-[50%] max-w-full gap-1.5"
    >
      <Text className="type-note">
        {label} <Text className="type-strong">{`${rating}/${TOP_RATING}`}</Text>
      </Text>
      <View className="flex-row gap-[3px]">
        {STEPS.map((step) => (
          <View
            key={step}
            className={`h-1.5 w-5 rounded-full ${step <= rating ? 'bg-data' : 'bg-border'}`}
          />
        ))}
      </View>
    </View>
  )
}
