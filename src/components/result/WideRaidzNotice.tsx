import type { ReactNode } from 'react'
import { WIDEST_ADVISED_GROUP } from '@/engine'
import { useWords } from '@/lib/i18n/words'
import Notice from '../ui/Notice'

interface Props {
  width: number
  children?: ReactNode
}

export default function WideRaidzNotice({ width, children }: Props): ReactNode {
  const { t } = useWords()
  return (
    <Notice
      tone="caution"
      title={t('wideRaidz.title')}
      body={t('wideRaidz.body', { count: width, most: WIDEST_ADVISED_GROUP })}
      landmark="WIDE_RAIDZ"
      testID="wide-raidz"
    >
      {children}
    </Notice>
  )
}
