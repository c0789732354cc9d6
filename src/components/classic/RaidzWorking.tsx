import type { ReactNode } from 'react'
import type { ZfsWorking } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import AppText from '../ui/AppText'
import WorkingLine, { IN_TIB } from './WorkingLine'

interface Props {
  /** The pool's drives, as "8 × 8 TB". */
  drives: string
  working: ZfsWorking
}

/** A chain of its own, since ZFS starts from raw space and not from usable. */
export default function RaidzWorking({ drives, working }: Props): ReactNode {
  const { t, tib } = useWords()
  const { dataShare, paddedTiB, overheadTiB, shownTiB } = working
  return (
    <>
      <AppText role="heading" kind="strong" className="border-t border-border pt-2">
        {t('working.zfs')}
      </AppText>
      <WorkingLine
        label={t('working.padded')}
        how={`${drives} × ${dataShare.steps}/${dataShare.of} ${IN_TIB}`}
        figure={tib(paddedTiB)}
      />
      <WorkingLine label={t('working.reserve')} figure={`−${tib(overheadTiB)}`} />
      <WorkingLine label={t('result.openZfs')} figure={tib(shownTiB)} />
    </>
  )
}
