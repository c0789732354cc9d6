import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { countsIn, LEVEL_RULES, type ClassicConfig, type Geometry, type Segment } from '@/engine'
import { arrayOutlook } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { failureOutcome } from '@/stores/failedDrivesStore'
import AppText from '../../ui/AppText'
import Card from '../../ui/Card'
import DriveGroup from './DriveGroup'
import OddsTable from './OddsTable'
import StripHeader from './StripHeader'

interface Props {
  config: ClassicConfig
  geometry: Geometry
  segments: Segment[][]
}

export default function DriveStrip({ config, geometry, segments }: Props): ReactNode {
  const words = useWords()
  const outcome = useStore(failureOutcome)
  const { groups, width, tolerance } = geometry
  const hasParity = LEVEL_RULES[config.level].redundancy === 'parity' && tolerance > 0

  return (
    <Card testID="drive-strip">
      <StripHeader outcome={outcome} />
      <View className="flex-row flex-wrap items-start gap-x-3 gap-y-2">
        {countsIn({ min: 0, max: groups - 1 }).map((group) => (
          <DriveGroup
            key={group}
            group={group}
            named={groups > 1}
            drives={segments.slice(group * width, (group + 1) * width)}
          />
        ))}
      </View>
      {(outcome || hasParity) && (
        <AppText testID="array-outlook" kind="caption">
          {outcome ? arrayOutlook(words, config, outcome) : words.t('strip.spreadParity')}
        </AppText>
      )}
      {groups > 1 && <OddsTable geometry={geometry} />}
    </Card>
  )
}
