import type { ReactNode } from 'react'
import { canRebuild, REBUILD_MB_PER_SECOND } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { isLevel, methodOf, sheetOf } from '@/lib/topics/infoSheets'
import type { Topic } from '@/lib/topics/names'
import RatingsCard from '../result/RatingsCard'
import AppText from '../ui/AppText'
import Card from '../ui/Card'
import PointList from './PointList'

interface Props {
  topic: Topic
}

export default function InfoSheet({ topic }: Props): ReactNode {
  const { t } = useWords()
  const { overview, pros, cons, uses } = t(`topic.${sheetOf(topic)}`, { returnObjects: true })
  const method = methodOf(topic)

  return (
    <>
      <Card title={t('info.overview')} testID="info-sheet">
        <AppText kind="body">{overview}</AppText>
      </Card>
      <PointList title={t('info.pros')} points={pros} icon="plus" color="good" />
      <PointList title={t('info.cons')} points={cons} icon="minus" color="error" />
      <Card title={t('info.uses')}>
        <AppText kind="body">{uses}</AppText>
      </Card>
      {isLevel(topic) && (
        <RatingsCard
          level={topic}
          note={
            canRebuild(topic)
              ? `${t('rating.weighs')}\n${t('rating.rebuildSpeeds', REBUILD_MB_PER_SECOND)}`
              : t('rating.weighs')
          }
        />
      )}
      {method.length > 0 && (
        <Card title={t('working.title')} testID="info-method">
          {method.map((paragraph) => (
            <AppText key={paragraph} kind="body">
              {t(`method.${paragraph}`)}
            </AppText>
          ))}
        </Card>
      )}
    </>
  )
}
