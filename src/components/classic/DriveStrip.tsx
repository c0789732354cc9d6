import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { countsIn } from '@/engine'
import { classicSetup } from '@/stores/classicStore'
import Card from '../ui/Card'
import ArrayOutlook from './ArrayOutlook'
import DriveGroup from './DriveGroup'
import OddsTable from './OddsTable'
import StripHeader from './StripHeader'

export default function DriveStrip(): ReactNode {
  const groups = useStore(classicSetup, ({ geometry }) => geometry?.groups ?? 0)
  return (
    <Card testID="drive-strip">
      <StripHeader />
      <View className="flex-row flex-wrap items-start gap-x-3 gap-y-2">
        {countsIn({ min: 0, max: groups - 1 }).map((group) => (
          <DriveGroup key={group} group={group} named={groups > 1} />
        ))}
      </View>
      <ArrayOutlook />
      {groups > 1 && <OddsTable />}
    </Card>
  )
}
