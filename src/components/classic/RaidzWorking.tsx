import type { ReactNode } from 'react'
import { ZFS_RESERVE_DIVISOR as divisor } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import WorkingLine from './WorkingLine'

export default function RaidzWorking(): ReactNode {
  const { t, tib, gib, percent } = useWords()
  return (
    <>
      <WorkingLine
        label={t('result.zfsEstimate')}
        how={({ result }) => t('working.estimate', { size: tib(result.reportedTiB), divisor })}
        figure={({ result }) => result.zfsEstimateTiB !== null && tib(result.zfsEstimateTiB)}
      />
      <WorkingLine
        label={t('working.padded')}
        how={({ working: { raidz } }) =>
          raidz && t('working.dataShare', { share: percent(raidz.dataShare) })
        }
        figure={({ working: { raidz } }) => raidz && tib(raidz.paddedTiB)}
      />
      <WorkingLine
        label={t('result.openZfs')}
        how={({ working: { raidz } }) =>
          raidz && t('working.reserve', { reserve: gib(raidz.reserveGiB) })
        }
        figure={({ result }) => result.openZfsTiB !== null && tib(result.openZfsTiB)}
      />
    </>
  )
}
