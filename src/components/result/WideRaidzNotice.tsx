import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { WIDEST_ADVISED_RAIDZ } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import Notice from '../ui/Notice'
import type { ResultSource } from './Figure'

interface Props {
  from: ResultSource
}

export default function WideRaidzNotice({ from }: Props): ReactNode {
  const { t } = useWords()
  const width = useStore(
    from,
    ({ result }) => result.warnings.find((warning) => warning.code === 'WIDE_RAIDZ')?.width,
  )
  if (!width) return null

  return (
    <Notice
      tone="caution"
      title={t('wideRaidz.title')}
      body={t('wideRaidz.body', { count: width, most: WIDEST_ADVISED_RAIDZ })}
      testID="wide-raidz"
    />
  )
}
