import type { ReactNode } from 'react'
import { Text, View } from 'react-native'
import { useWords } from '@/lib/i18n/words'

const NOTES = ['simplified', 'relative', 'private', 'trademarks'] as const

export default function Disclaimers(): ReactNode {
  const { t } = useWords()
  return (
    <View testID="disclaimers" className="gap-2 px-1 pt-2">
      {NOTES.map((note) => (
        <Text key={note} className="type-note">
          {t(`learn.${note}`)}
        </Text>
      ))}
    </View>
  )
}
