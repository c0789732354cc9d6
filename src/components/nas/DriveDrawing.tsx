import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { drivesIn } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { useLargeText } from '@/lib/layout/textRoom'
import { usePanes } from '@/lib/layout/usePanes'
import { calculatedNas } from '@/stores/nasStore'
import RoleKey from '../result/RoleKey'
import AppText from '../ui/AppText'
import Card from '../ui/Card'
import DriveBar from './DriveBar'

const MOST_IN_ONE_COLUMN = 10

export default function DriveDrawing(): ReactNode {
  const { t } = useWords()
  const { twoPanes } = usePanes()
  const largeText = useLargeText()
  const { config, result } = useStore(calculatedNas)
  const drives = drivesIn(config.bays)
  const { valid, segments } = result
  if (!valid) return null

  const largestTB = Math.max(...drives.map((drive) => drive.sizeTB))

  return (
    <Card testID="nas-drawing">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <AppText role="heading" kind="section" className="grow">
          {t('drawing.title')}
        </AppText>
        <RoleKey segments={segments} />
      </View>
      <View className="-mx-1.5 flex-row flex-wrap items-start gap-y-0.5">
        {drives.map(({ index, sizeTB }, position) => (
          <DriveBar
            key={index}
            number={index + 1}
            driveTB={sizeTB}
            largestTB={largestTB}
            segments={segments[position]}
            half={twoPanes && !largeText && drives.length > MOST_IN_ONE_COLUMN}
          />
        ))}
      </View>
    </Card>
  )
}
