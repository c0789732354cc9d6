import type { ReactNode } from 'react'
import { CLASSIC_ANNOUNCEMENT } from '@/components/classic/announcement'
import ClassicInfoPane from '@/components/classic/ClassicInfoPane'
import ClassicInputs from '@/components/classic/ClassicInputs'
import ClassicPicker from '@/components/classic/ClassicPicker'
import ClassicPinned from '@/components/classic/ClassicPinned'
import ClassicResults from '@/components/classic/ClassicResults'
import ClassicTitle from '@/components/classic/ClassicTitle'
import DockedPane from '@/components/classic/DockedPane'
import WorkingCard from '@/components/classic/WorkingCard'
import { useInfoPane } from '@/components/learn/useInfoPane'
import Card from '@/components/ui/Card'
import Pane from '@/components/ui/panes/Pane'
import ResultsPane from '@/components/ui/panes/ResultsPane'
import Screen from '@/components/ui/panes/Screen'
import { useAnnouncement } from '@/lib/a11y/useAnnouncement'
import { usePicker } from '@/lib/input/usePicker'
import { usePanes } from '@/lib/layout/usePanes'

export default function ClassicScreen(): ReactNode {
  const { twoPanes } = usePanes()
  const { topic, show, hide } = useInfoPane()
  const open = usePicker(ClassicPicker)
  useAnnouncement(CLASSIC_ANNOUNCEMENT)

  const title = <ClassicTitle onTarget={(opener) => open('target', opener)} onInfo={show} />

  return twoPanes ? (
    <Screen>
      {topic ? (
        <ClassicInfoPane onBack={hide} />
      ) : (
        <Pane>
          {title}
          <Card>
            <ClassicInputs onOpen={open} />
          </Card>
          <WorkingCard />
        </Pane>
      )}
      <ResultsPane pinned={<ClassicPinned />}>
        <ClassicResults />
      </ResultsPane>
    </Screen>
  ) : (
    <Screen>
      <DockedPane title={title} onOpen={open}>
        <ClassicResults />
        <WorkingCard folds />
      </DockedPane>
    </Screen>
  )
}
