import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import type { Topic } from '@/lib/topics/names'
import Card from '../ui/Card'
import Figure, { type ResultSource } from './Figure'
import FigureRow from './FigureRow'
import Headline from './Headline'
import ToleranceNote from './ToleranceNote'

interface Props {
  from: ResultSource
  topic: Topic
  raidz: boolean
  tab: 'classic' | 'nas'
  children?: ReactNode
}

export default function ResultCard({ from, topic, raidz, tab, children }: Props): ReactNode {
  const { t, tib } = useWords()
  return (
    <Card>
      <Headline from={from} tab={tab} />
      <View className="gap-1 border-t border-border pt-2">
        {raidz && (
          <>
            <FigureRow label={t('result.zfsEstimate')}>
              <Figure from={from} testID={`${tab}-zfs`}>
                {({ zfsEstimateTiB }) => zfsEstimateTiB !== null && tib(zfsEstimateTiB)}
              </Figure>
            </FigureRow>
            <FigureRow label={t('result.openZfs')}>
              <Figure from={from} testID={`${tab}-openzfs`}>
                {({ openZfsTiB }) => openZfsTiB !== null && tib(openZfsTiB)}
              </Figure>
            </FigureRow>
          </>
        )}
        <FigureRow label={t('result.failures')}>
          <Figure from={from} className="type-caption max-w-full" testID={`${tab}-failures`}>
            {({ failuresMin, failuresMax, segments }) => (
              <ToleranceNote
                partlySurvives={topic === 'JBOD' && segments.length > 1}
                min={failuresMin}
                max={failuresMax}
              />
            )}
          </Figure>
        </FigureRow>
        {children}
      </View>
    </Card>
  )
}
