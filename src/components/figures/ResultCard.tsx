import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Result } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { toleranceNote } from '@/lib/i18n/phrases'
import type { Topic } from '@/lib/names'
import Card from '../Card'
import Emphasis from '../Emphasis'
import FigureRow from './FigureRow'
import FigureText from './FigureText'
import Headline from './Headline'

interface Props {
  result: Result
  topic: Topic
  raidz: boolean
  tab: 'classic' | 'nas'
  children?: ReactNode
}

export default function ResultCard({ result, topic, raidz, tab, children }: Props): ReactNode {
  const words = useWords()
  const { t, tib } = words
  const { valid, zfsEstimateTiB, openZfsTiB } = result
  const note = valid && toleranceNote(words, topic, result)

  return (
    <Card>
      <Headline result={result} tab={tab} />
      <View className="gap-1 border-t border-border pt-2">
        {raidz && (
          <>
            <FigureRow label={t('result.zfsEstimate')}>
              <FigureText className="type-value" testID={`${tab}-zfs`}>
                {zfsEstimateTiB !== null && tib(zfsEstimateTiB)}
              </FigureText>
            </FigureRow>
            <FigureRow label={t('result.openZfs')}>
              <FigureText className="type-value" testID={`${tab}-openzfs`}>
                {openZfsTiB !== null && tib(openZfsTiB)}
              </FigureText>
            </FigureRow>
          </>
        )}
        <FigureRow label={t('result.failures')}>
          <FigureText className="type-caption max-w-full" testID={`${tab}-failures`}>
            {note && <Emphasis text={note} />}
          </FigureText>
        </FigureRow>
        {children}
      </View>
    </Card>
  )
}
