import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { LEVEL_RULES, workingOf, ZFS_RESERVE_DIVISOR as divisor, type Drives } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import { drawnArray } from '@/stores/classicStore'
import AppText from '../ui/AppText'
import RaidzWorking from './RaidzWorking'
import WorkingLine, { IN_TIB } from './WorkingLine'

export default function WorkingLines(): ReactNode {
  const { t, tb, tib, driveSize } = useWords()
  const drawn = useStore(drawnArray)
  const { level, driveCount, driveSizeTB } = drawn.config
  const { reportedTiB, zfsEstimateTiB } = drawn.result
  const { raw, spare, redundant, usable, zfs } = workingOf(drawn.config, drawn.geometry)

  const times = (count: number): string => `${count} × ${driveSize(driveSizeTB)}`
  const line = (label: string, { count, totalTB }: Drives, sign: '' | '−'): ReactNode =>
    count > 0 && <WorkingLine label={label} how={times(count)} figure={sign + tb(totalTB)} />

  return (
    <>
      {line(t('result.raw'), raw, '')}
      {line(t('working.spares'), spare, '−')}
      {line(t(`working.${LEVEL_RULES[level].redundancy}`), redundant, '−')}
      {line(t('result.usable'), usable, '')}
      <WorkingLine
        label={t('working.tib')}
        how={`${tb(usable.totalTB)} ${IN_TIB}`}
        figure={tib(reportedTiB)}
      />
      {zfsEstimateTiB !== null && (
        <WorkingLine
          label={t('result.zfsEstimate')}
          how={`${tb(usable.totalTB)} × ${divisor - 1}/${divisor} ${IN_TIB}`}
          figure={tib(zfsEstimateTiB)}
        />
      )}
      {zfs && <RaidzWorking drives={times(driveCount)} working={zfs} />}
      <AppText kind="caption" className="border-t border-border pt-2">
        {`${t('working.tibAsTb')}\n${t(zfs ? 'working.otherOverhead' : 'working.overhead')}`}
      </AppText>
    </>
  )
}
