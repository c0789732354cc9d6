import type { ReactNode } from 'react'
import { View } from 'react-native'
import { drivesIn, ROLES } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { selectNasResult, useNasStore } from '@/stores/nasStore'
import Card from '../Card'
import DriveBar from './DriveBar'
import RoleKey from './RoleKey'

const MOST_IN_ONE_COLUMN = 10

export default function DriveDrawing(): ReactNode {
  const { t } = useWords()
  const drives = drivesIn(useNasStore((config) => config.bays))
  const { valid, segments } = useNasStore(selectNasResult)
  if (!valid) return null

  const largestTB = Math.max(...drives.map((drive) => drive.sizeTB))
  const roles = ROLES.filter((role) =>
    segments.some((parts) => parts.some((part) => part.role === role)),
  )

  return (
    <Card title={t('drawing.title')} testID="nas-drawing">
      <View className="-mx-1.5 flex-row flex-wrap gap-y-0.5">
        {drives.map(({ index }, position) => (
          <DriveBar
            key={index}
            number={index + 1}
            largestTB={largestTB}
            segments={segments[position]}
            half={drives.length > MOST_IN_ONE_COLUMN}
          />
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
        {roles.map((role) => (
          <RoleKey key={role} role={role} />
        ))}
      </View>
    </Card>
  )
}
