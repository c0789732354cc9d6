import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { countsIn } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { CARD_INSET } from '@/lib/layout/metrics'
import { usePanes } from '@/lib/layout/usePanes'
import { classicSetup } from '@/stores/classicStore'
import AppText from '../ui/AppText'
import DriveTile from './DriveTile'

const TILE_WIDTH = 48
const GAP = 4

interface Props {
  /** Counted from 0. */
  group: number
  named: boolean
}

export default function DriveGroup({ group, named }: Props): ReactNode {
  const { t } = useWords()
  const width = useStore(classicSetup, ({ geometry }) => geometry?.width ?? 0)
  const room = usePanes().resultsWidth - 2 * CARD_INSET
  const tileWidth = Math.ceil(TILE_WIDTH * Math.max(useWindowDimensions().fontScale, 1))

  // A group too wide for the card wraps evenly: 8 as 4 + 4, not 6 + 2.
  const fitting = Math.max(Math.floor((room + GAP) / (tileWidth + GAP)), 1)
  const columns = Math.ceil(width / Math.ceil(width / fitting))
  const maxWidth = width > fitting ? columns * (tileWidth + GAP) : room

  return (
    <View className="gap-1" style={{ maxWidth }}>
      {named && <AppText kind="caption">{t('strip.group', { number: group + 1 })}</AppText>}
      <View className="flex-row flex-wrap items-start gap-1">
        {countsIn({ min: 1, max: width }).map((number) => (
          <DriveTile
            key={number}
            drive={group * width + number - 1}
            number={number}
            group={named ? group + 1 : null}
            minWidth={tileWidth}
          />
        ))}
      </View>
    </View>
  )
}
