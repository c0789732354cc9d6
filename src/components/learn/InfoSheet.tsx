import type { ReactNode } from 'react'
import { Text } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import { isLevel, METHODS, sheetOf } from '@/lib/topics/infoSheets'
import type { Topic } from '@/lib/topics/names'
import Card from '../ui/Card'
import RatingsCard from '../result/RatingsCard'
import PointList from './PointList'

interface Props {
  topic: Topic
}

export default function InfoSheet({ topic }: Props): ReactNode {
  const { t } = useWords()
  const { overview, pros, cons, uses } = t(`topic.${sheetOf(topic)}`, { returnObjects: true })
  const method = METHODS[topic]

  return (
    <>
      <Card title={t('info.overview')} testID="info-sheet">
        <Text className="type-body">{overview}</Text>
      </Card>
      <PointList title={t('info.pros')} points={pros} icon="plus" color="good" />
      <PointList title={t('info.cons')} points={cons} icon="minus" color="error" />
      <Card title={t('info.uses')}>
        <Text className="type-body">{uses}</Text>
      </Card>
      {isLevel(topic) && <RatingsCard level={topic} />}
      {method && (
        <Card title={t('working.title')} testID="info-method">
          {method.map((paragraph) => (
            <Text key={paragraph} className="type-body">
              {t(`method.${paragraph}`)}
            </Text>
          ))}
        </Card>
      )}
    </>
  )
}
