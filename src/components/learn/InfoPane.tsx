import type { ReactNode } from 'react'
import { TOPIC_NAMES, type Topic } from '@/lib/topics/names'
import BackTitle from '../ui/panes/BackTitle'
import Pane from '../ui/panes/Pane'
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
