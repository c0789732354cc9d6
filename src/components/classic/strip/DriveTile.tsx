import { memo, type ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import type { Segment } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { TOUCH_SIZE } from '@/lib/layout/metrics'
import { usePalette } from '@/lib/theme/usePalette'
import { toggleDrive, useFailedDrivesStore } from '@/stores/failedDrivesStore'
import RoleFill, { roleFrame } from '../../result/RoleFill'
import AppText from '../../ui/AppText'
import Touchable from '../../ui/Touchable'
import { spanStyle, type Span } from './stripLayout'

export const TILE: ViewStyle = {
  minHeight: TOUCH_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  paddingBottom: 10,
  borderRadius: 6,
  borderWidth: 1,
  // By name: on Android, a border that was dashed stays so when its style is only unset.
  borderStyle: 'solid',
}

interface Props extends Segment, Span {
  /** Counted from 0 across groups. */
  drive: number
  /** Counted from 1 within its group. */
  number: number
  group: number | null
  /** A pair has no caption, so its tiles show its number in place of their own. */
  paired: boolean
  groupLost: boolean
}

function DriveTile(props: Props): ReactNode {
  const { role, sizeTB, drive, number, group, paired, groupLost, width, indent, grows } = props
  const { t, driveSize } = useWords()
  const palette = usePalette()
  const failed = useFailedDrivesStore((drives) => drives.includes(drive))
  const frame: ViewStyle = groupLost
    ? { borderColor: palette.error, backgroundColor: palette.error }
    : failed
      ? {
          borderColor: palette.error,
          backgroundColor: palette['error-tint'],
          borderStyle: 'dashed',
        }
      : roleFrame(palette, role)
  const facts = { number, group, size: driveSize(sizeTB), role: t(`role.${role}`) }
  const spoken = groupLost ? 'spokenInLostGroup' : group ? 'spokenInGroup' : 'spoken'

  return (
    <Touchable
      role="switch"
      repeatable
      aria-checked={failed}
      aria-label={t(`drive.${spoken}`, facts)}
      accessibilityHint={t('drive.hint')}
      onPress={() => toggleDrive(drive)}
      testID={`drive-${drive + 1}`}
      style={{ ...TILE, ...frame, ...spanStyle({ width, indent, grows }) }}
    >
      <AppText kind="strong" color={groupLost ? 'on-accent' : failed ? 'error' : 'ink'}>
        {failed ? '×' : paired ? group : number}
      </AppText>
      {!failed && !groupLost && <RoleFill role={role} />}
    </Touchable>
  )
}

export default memo(DriveTile)
