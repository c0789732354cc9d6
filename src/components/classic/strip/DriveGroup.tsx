import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import type { Segment } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { CARD_INSET } from '@/lib/layout/metrics'
import { usePanes } from '@/lib/layout/usePanes'
import AppText from '../../ui/AppText'
import DriveTile from './DriveTile'

const TILE_WIDTH = 48
const GAP = 4

interface Props {
  /** Counted from 0. */
  group: number
  named: boolean
  drives: Segment[][]
}

export default function DriveGroup({ group, named, drives }: Props): ReactNode {
  const { t } = useWords()
  const width = drives.length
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
        {drives.map(([segment], position) => (
          <DriveTile
            key={position}
            {...segment}
            drive={group * width + position}
            number={position + 1}
            group={named ? group + 1 : null}
            minWidth={tileWidth}
          />
        ))}
      </View>
    </View>
  )
}
