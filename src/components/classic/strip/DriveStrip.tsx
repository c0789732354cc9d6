import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { ClassicConfig, Geometry, Segment } from '@/engine'
import { arrayOutlook } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { failureOutcome } from '@/stores/failedDrivesStore'
import { toggleFold, useFoldsStore } from '@/stores/foldsStore'
import RoleKey from '../../result/RoleKey'
import AppText from '../../ui/AppText'
import Card from '../../ui/Card'
import FoldRow from '../../ui/FoldRow'
import DriveGrid from './DriveGrid'
import OddsTable from './OddsTable'
import StripHeader from './StripHeader'

interface Props {
  config: ClassicConfig
  geometry: Geometry
  segments: Segment[][]
}

export default function DriveStrip({ config, geometry, segments }: Props): ReactNode {
  const words = useWords()
  const { t } = words
  const outcome = useStore(failureOutcome)
  const oddsOpen = useFoldsStore((open) => open.odds)
  const grouped = geometry.groups > 1

  return (
    <Card testID="drive-strip">
      <StripHeader drives={segments.length} outcome={outcome} />
      <DriveGrid geometry={geometry} segments={segments} lostGroups={outcome?.lostGroups ?? []} />
      <RoleKey
        segments={segments}
        names={{
          parity: t(grouped ? 'strip.parityOfGroup' : 'strip.parityOfAll'),
          unused: t('role.spare'),
        }}
      />
      {outcome && (
        <AppText testID="array-outlook" kind="caption">
          {arrayOutlook(words, config, outcome)}
        </AppText>
      )}
      {grouped && (
        <FoldRow
          label={t('strip.odds')}
          open={oddsOpen}
          onPress={() => toggleFold('odds')}
          testID="odds-more"
          className="border-t border-border"
        />
      )}
      {grouped && oddsOpen && <OddsTable {...geometry} />}
    </Card>
  )
}
