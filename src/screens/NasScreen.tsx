import { useNavigation, type NavigationProp } from '@react-navigation/native'
import type { ReactNode } from 'react'
import InfoPane from '@/components/learn/InfoPane'
import { useInfoPane } from '@/components/learn/useInfoPane'
import { NAS_ANNOUNCEMENT } from '@/components/nas/announcement'
import BaselineCard from '@/components/nas/BaselineCard'
import BayGrid from '@/components/nas/BayGrid'
import DriveDrawing from '@/components/nas/DriveDrawing'
import NasAdvice from '@/components/nas/NasAdvice'
import NasErrorNotice from '@/components/nas/NasErrorNotice'
import NasInputs from '@/components/nas/NasInputs'
import NasPicker from '@/components/nas/NasPicker'
import NasPinned from '@/components/nas/NasPinned'
import NasResultCard from '@/components/nas/NasResultCard'
import UpgradeCard from '@/components/nas/UpgradeCard'
import Button from '@/components/ui/Button'
import Pane from '@/components/ui/panes/Pane'
import ResultsPane from '@/components/ui/panes/ResultsPane'
import Screen from '@/components/ui/panes/Screen'
import TabTitle from '@/components/ui/panes/TabTitle'
import { useAnnouncement } from '@/lib/a11y/useAnnouncement'
import { useWords } from '@/lib/i18n/words'
import { usePicker } from '@/lib/input/usePicker'
import type { StackRoutes } from '@/lib/layout/routes'
import { usePanes } from '@/lib/layout/usePanes'
import { useNasStore } from '@/stores/nasStore'

export default function NasScreen(): ReactNode {
  const { t } = useWords()
  const navigation = useNavigation<NavigationProp<StackRoutes>>()
  const system = useNasStore((config) => config.system)
  const { twoPanes } = usePanes()
  const { topic, show, hide } = useInfoPane()
  const open = usePicker(NasPicker)
  useAnnouncement(NAS_ANNOUNCEMENT)

  const title = <TabTitle tab="nas" topic={system} onInfo={show} />
  const findings = (
    <>
      <DriveDrawing />
      <NasAdvice />
      <UpgradeCard />
    </>
  )
  const actions = (
    <>
      <Button
        kind="outlined"
        label={t('compare.open')}
        onPress={() => navigation.navigate('compare')}
        testID="nas-compare"
      />
      <BaselineCard />
    </>
  )

  return twoPanes ? (
    <Screen>
      {topic ? (
        <InfoPane topic={system} onBack={hide} />
      ) : (
        <Pane>
          {title}
          <NasInputs onOpen={open} />
          <BayGrid onOpen={open} />
          {actions}
        </Pane>
      )}
      <ResultsPane pinned={<NasPinned />}>
        <NasResultCard />
        <NasErrorNotice />
        {findings}
      </ResultsPane>
    </Screen>
  ) : (
    <Screen>
      <ResultsPane title={title} pinned={<NasPinned />}>
        <NasResultCard />
        <NasInputs onOpen={open} />
        <NasErrorNotice />
        <BayGrid onOpen={open} />
        {findings}
        {actions}
      </ResultsPane>
    </Screen>
  )
}
