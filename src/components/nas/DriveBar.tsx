import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { shallow } from 'zustand/shallow'
import type { Segment } from '@/engine'
import { sideBySide } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { usePalette } from '@/lib/theme/usePalette'
import RoleFill, { roleFrame } from '../result/RoleFill'
import AppText from '../ui/AppText'
import Spoken from '../ui/Spoken'

/** In percent. Short of 100, so that neither rounding nor a sliver's border wraps the bar. */
const FULL_WIDTH = 98
const SEGMENT = { overflow: 'hidden', borderRadius: 2, borderWidth: 1 } as const

interface Props {
  number: number
  driveTB: number
  /** The drive that fills the width. */
  largestTB: number
  segments: Segment[]
  half: boolean
}

function DriveBar({ number, driveTB, largestTB, segments, half }: Props): ReactNode {
  const { t, tb, driveSize } = useWords()
  const palette = usePalette()
  const caption = sideBySide(
    segments.map(({ role, sizeTB }) => t(`drawing.${role}`, { size: tb(sizeTB) })),
  )

  return (
    <View className={`flex-row gap-1 px-1.5 ${half ? 'w-1/2' : 'w-full pb-1.5'}`}>
      <AppText aria-hidden kind="strong" className="min-w-[18px]">
        {number}
      </AppText>
      <View className="flex-1 flex-row flex-wrap items-start">
        {segments.map(({ role, sizeTB }) => (
          <Spoken
            key={role}
            role="img"
            aria-label={t(sizeTB === driveTB ? 'drive.spoken' : 'drive.spokenPart', {
              number,
              size: driveSize(driveTB),
              role: t(`role.${role}`),
              part: tb(sizeTB),
            })}
            style={{
              ...SEGMENT,
              ...roleFrame(palette, role),
              height: half ? 10 : 12,
              width: `${(sizeTB / largestTB) * FULL_WIDTH}%`,
            }}
          >
            <RoleFill role={role} />
          </Spoken>
        ))}
        <AppText aria-hidden kind={half ? 'tiny' : 'caption'} className="w-full">
          {caption}
        </AppText>
      </View>
    </View>
  )
}

/** Every result has new segments, though a change to one bay leaves most drives as they were. */
function drawsTheSame(
  { segments: a, ...before }: Props,
  { segments: b, ...after }: Props,
): boolean {
  return (
    shallow(before, after) && a.length === b.length && a.every((part, i) => shallow(part, b[i]))
  )
}

export default memo(DriveBar, drawsTheSame)
