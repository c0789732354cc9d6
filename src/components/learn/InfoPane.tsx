import { useRef, type ReactNode } from 'react'
import { TOPIC_NAMES, type Topic } from '@/lib/topics/names'
import { markPlace, placeIn } from '@/stores/readingStore'
import BackTitle from '../ui/panes/BackTitle'
import Pane from '../ui/panes/Pane'
import InfoSheet from './InfoSheet'

interface Props {
  topic: Topic
  /** Absent for the sheet that stands beside Learn's list. */
  onBack?: () => void
}

/** A rotation moves the sheet between a screen and a pane, so its place is kept outside it. */
export default function InfoPane({ topic, onBack }: Props): ReactNode {
  const height = useRef(0)

  return (
    <Pane
      side={onBack ? 'first' : 'second'}
      header={<BackTitle title={TOPIC_NAMES[topic]} onBack={onBack} />}
      onScroll={({ contentOffset, contentSize }) => {
        // A scroll that comes with a new height is the layout's doing, not the reader's.
        if (Math.abs(contentSize.height - height.current) <= 1)
          markPlace(topic, contentOffset.y / contentSize.height)
      }}
      offsetFor={(newHeight) => {
        height.current = newHeight
        return placeIn(topic) * newHeight
      }}
    >
      <InfoSheet topic={topic} />
    </Pane>
  )
}
