import type { ReactNode } from 'react'
import { TOPIC_NAMES, type Topic } from '@/lib/names'
import BackTitle from '../layout/BackTitle'
import Pane from '../layout/Pane'
import InfoSheet from './InfoSheet'

interface Props {
  topic: Topic
  onBack: () => void
}

export default function InfoPane({ topic, onBack }: Props): ReactNode {
  return (
    <Pane header={<BackTitle title={TOPIC_NAMES[topic]} onBack={onBack} />}>
      <InfoSheet topic={topic} />
    </Pane>
  )
}
