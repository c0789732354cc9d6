import type { ReactNode } from 'react'
import { Text, useWindowDimensions, View } from 'react-native'
import type { Segment } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { CARD_INSET } from '@/lib/metrics'
import { usePanes } from '@/lib/usePanes'
import DriveTile from './DriveTile'

const TILE_WIDTH = 48
const GAP = 4

interface Props {
  /** Null when all the drives are one group. */
  number: number | null
  firstDrive: number
  drives: Segment[][]
}

export default function DriveGroup({ number, firstDrive, drives }: Props): ReactNode {
  const { t } = useWords()
  const room = usePanes().resultsWidth - 2 * CARD_INSET
  const tileWidth = Math.ceil(TILE_WIDTH * Math.max(useWindowDimensions().fontScale, 1))

  // A group too wide for the card wraps evenly: 8 as 4 + 4, not 6 + 2.
  const fitting = Math.max(Math.floor((room + GAP) / (tileWidth + GAP)), 1)
  const columns = Math.ceil(drives.length / Math.ceil(drives.length / fitting))
  const maxWidth = drives.length > fitting ? columns * (tileWidth + GAP) : room

  return (
    <View className="gap-1" style={{ maxWidth }}>
      {number !== null && <Text className="type-caption">{t('strip.group', { number })}</Text>}
      <View className="flex-row flex-wrap gap-1">
        {drives.map(([{ role, sizeTB }], position) => (
          <DriveTile
            key={position}
            drive={firstDrive + position}
            number={position + 1}
            group={number}
            role={role}
            sizeTB={sizeTB}
            minWidth={tileWidth}
          />
        ))}
      </View>
    </View>
  )
}
