import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Geometry, Segment } from '@/engine'
import { useTextRoom } from '@/lib/layout/textRoom'
import DriveTile from './DriveTile'
import GroupCaption from './GroupCaption'
import SpareTile from './SpareTile'
import { layOutStrip } from './stripLayout'

interface Props {
  geometry: Geometry
  /** The drives, then the spares. */
  segments: Segment[][]
  lostGroups: number[]
}

export default function DriveGrid({ geometry, segments, lostGroups }: Props): ReactNode {
  const { room, fontScale } = useTextRoom()
  const { groups, width } = geometry
  const [[{ sizeTB }]] = segments
  const cells = layOutStrip(geometry, segments.length - groups * width, room, fontScale)

  // Two views: a phone breaks the inner row by percentages of the outer one.
  return (
    <View cssInterop={false}>
      <View className="flex-row flex-wrap items-start gap-y-1">
        {cells.map((cell) => {
          const span = { width: cell.width, indent: cell.indent, grows: cell.grows }
          if (cell.kind === 'caption') {
            const lost = lostGroups.some((group) => group === cell.group)
            return <GroupCaption key={cell.key} group={cell.group} lost={lost} {...span} />
          }
          if (cell.kind === 'spare') {
            return <SpareTile key={cell.key} number={cell.index + 1} sizeTB={sizeTB} {...span} />
          }
          const group = Math.floor(cell.index / width)
          return (
            <DriveTile
              key={cell.key}
              drive={cell.index}
              number={(cell.index % width) + 1}
              group={groups > 1 ? group + 1 : null}
              paired={groups > 1 && width === 2}
              groupLost={groups > 1 && lostGroups.includes(group)}
              {...segments[cell.index][0]}
              {...span}
            />
          )
        })}
      </View>
    </View>
  )
}
