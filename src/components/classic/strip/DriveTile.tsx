import { memo, type ReactNode } from 'react'
import type { Segment } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { toggleDrive, useFailedDrivesStore } from '@/stores/failedDrivesStore'
import RoleFill, { ROLE_FRAMES } from '../../result/RoleFill'
import AppText from '../../ui/AppText'
import Touchable from '../../ui/Touchable'

interface Props extends Segment {
  /** Counted from 0 across groups. */
  drive: number
  /** Counted from 1 within its group. */
  number: number
  group: number | null
  minWidth: number
}

function DriveTile({ role, sizeTB, drive, number, group, minWidth }: Props): ReactNode {
  const { t, tb } = useWords()
  const failed = useFailedDrivesStore((drives) => drives.includes(drive))
  const facts = { number, size: tb(sizeTB), role: t(`role.${role}`) }

  return (
    <Touchable
      role="switch"
      repeatable
      aria-checked={failed}
      aria-label={group ? t('drive.spokenInGroup', { ...facts, group }) : t('drive.spoken', facts)}
      accessibilityHint={t('drive.hint')}
      onPress={() => toggleDrive(drive)}
      testID={`drive-${drive + 1}`}
      className={`items-center overflow-hidden rounded-md border pb-3.5 pt-1.5 ${failed ? 'border-dashed border-error bg-error-tint' : ROLE_FRAMES[role]}`}
      style={{ minWidth }}
    >
      <AppText kind="strong" className={failed ? 'text-error' : ''}>
        {failed ? '×' : number}
      </AppText>
      <AppText kind="tiny" className={failed ? 'text-error' : ''}>
        {t(failed ? 'tile.failed' : `tile.${role}`)}
      </AppText>
      {!failed && <RoleFill role={role} />}
    </Touchable>
  )
}

export default memo(DriveTile)
