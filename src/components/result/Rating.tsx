import type { ReactNode } from 'react'
import { View } from 'react-native'
import { countsIn, TOP_RATING } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { usePalette } from '@/lib/theme/usePalette'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'

const STEPS = countsIn({ min: 1, max: TOP_RATING })
const PIP = { width: 20, height: 6, borderRadius: 3 }

interface Props {
  label: string
  rating: number
}

export default function Rating({ label, rating }: Props): ReactNode {
  const { t } = useWords()
  const { data, border } = usePalette()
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
            cssInterop={false}
            style={{ ...PIP, backgroundColor: step <= rating ? data : border }}
          />
        ))}
      </View>
    </Spoken>
  )
}
