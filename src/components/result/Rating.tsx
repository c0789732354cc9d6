import type { ReactNode } from 'react'
import { View } from 'react-native'
import { countsIn, TOP_RATING } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'

const STEPS = countsIn({ min: 1, max: TOP_RATING })

interface Props {
  label: string
  rating: number
}

export default function Rating({ label, rating }: Props): ReactNode {
  const { t } = useWords()
  return (
    <Spoken
      role="img"
      aria-label={t('rating.spoken', { label, rating, top: TOP_RATING })}
      className="gap-1.5 pb-1.5"
    >
      <AppText kind="note">
        {label} <AppText kind="strong">{`${rating}/${TOP_RATING}`}</AppText>
      </AppText>
      <View className="flex-row gap-[3px]">
        {STEPS.map((step) => (
          <View
            key={step}
            className={`h-1.5 w-5 rounded-full ${step <= rating ? 'bg-data' : 'bg-border'}`}
          />
        ))}
      </View>
    </Spoken>
  )
}
