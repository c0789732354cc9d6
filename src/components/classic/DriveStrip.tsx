import type { ReactNode } from 'react'
import { View } from 'react-native'
import { countsIn, geometryOf, type ClassicConfig, type Segment } from '@/engine'
import Card from '../Card'
import ArrayOutlook from './ArrayOutlook'
import DriveGroup from './DriveGroup'
import OddsTable from './OddsTable'
import StripHeader from './StripHeader'

interface Props {
  config: ClassicConfig
  segments: Segment[][]
}

export default function DriveStrip({ config, segments }: Props): ReactNode {
  const geometry = geometryOf(config)
  if (!geometry) return null
  const { groups, width, tolerance } = geometry

  return (
    <Card testID="drive-strip">
      <StripHeader />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {countsIn({ min: 0, max: groups - 1 }).map((group) => (
          <DriveGroup
            key={group}
            number={groups > 1 ? group + 1 : null}
            firstDrive={group * width}
            drives={segments.slice(group * width, (group + 1) * width)}
          />
        ))}
      </View>
      <ArrayOutlook />
      {groups > 1 && <OddsTable groups={groups} width={width} tolerance={tolerance} />}
    </Card>
  )
}
