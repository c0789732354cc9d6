import { memo, type ReactNode } from 'react'
import type { Segment } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { toggleDrive, useFailedDrivesStore } from '@/stores/failedDrivesStore'
import RoleFill, { ROLE_FRAMES } from '../../result/RoleFill'
import AppText from '../../ui/AppText'
import Touchable from '../../ui/Touchable'
import { spanStyle, type Span } from './stripLayout'

export const TILE =
  'min-h-touch items-center justify-center overflow-hidden rounded-md border pb-2.5'

const FAILED = 'border-dashed border-error bg-error-tint'
const IN_A_LOST_GROUP = 'border-solid border-error bg-error'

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

function DriveTile({
  role,
  sizeTB,
  drive,
  number,
  group,
  paired,
  groupLost,
  ...span
}: Props): ReactNode {
  const { t, driveSize } = useWords()
  const failed = useFailedDrivesStore((drives) => drives.includes(drive))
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
      className={`${TILE} ${groupLost ? IN_A_LOST_GROUP : failed ? FAILED : ROLE_FRAMES[role]}`}
      style={spanStyle(span)}
    >
      <AppText kind="strong" color={groupLost ? 'on-accent' : failed ? 'error' : 'ink'}>
        {failed ? '×' : paired ? group : number}
      </AppText>
      {!failed && !groupLost && <RoleFill role={role} />}
    </Touchable>
  )
}

export default memo(DriveTile)
