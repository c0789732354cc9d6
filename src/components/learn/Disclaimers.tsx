import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import AppText from '../ui/AppText'

const NOTES = ['simplified', 'relative', 'private', 'trademarks'] as const

export default function Disclaimers(): ReactNode {
  const { t } = useWords()
  return (
    <View testID="disclaimers" className="gap-2 px-1 pt-2">
      {NOTES.map((note) => (
        <AppText key={note} kind="note">
          {t(`learn.${note}`)}
        </AppText>
      ))}
    </View>
  )
}
