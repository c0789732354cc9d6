import type { ReactNode } from 'react'
import { ZFS_RESERVE_DIVISOR as divisor, type Result, type Working } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import WorkingLine from './WorkingLine'

interface Props {
  result: Result
  working: Working
}

export default function RaidzWorking({ result, working: { raidz } }: Props): ReactNode {
  const { t, tib, gib, percent } = useWords()
  if (!raidz || result.zfsEstimateTiB === null || result.openZfsTiB === null) return null

  return (
    <>
      <WorkingLine
        label={t('result.zfsEstimate')}
        how={t('working.estimate', { size: tib(result.reportedTiB), divisor })}
        figure={tib(result.zfsEstimateTiB)}
      />
      <WorkingLine
        label={t('working.padded')}
        how={t('working.dataShare', { share: percent(raidz.dataShare) })}
        figure={tib(raidz.paddedTiB)}
      />
      <WorkingLine
        label={t('result.openZfs')}
        how={t('working.reserve', { reserve: gib(raidz.reserveGiB) })}
        figure={tib(result.openZfsTiB)}
      />
    </>
  )
}
