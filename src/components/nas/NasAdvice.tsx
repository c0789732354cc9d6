import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useWords } from '@/lib/i18n/words'
import { calculatedNas } from '@/stores/nasStore'
import WideRaidzNotice from '../result/WideRaidzNotice'
import Notice from '../ui/Notice'

export default function NasAdvice(): ReactNode {
  const { t } = useWords()
  const { result } = useStore(calculatedNas)

  return result.warnings.map((advice) =>
    advice.code === 'WIDE_RAIDZ' ? (
      <WideRaidzNotice key={advice.code} width={advice.width} />
    ) : (
      <Notice
        key={advice.code}
        tone="caution"
        title={t('snapraid.title', { count: advice.recommended })}
        body={t('snapraid.body', { count: advice.dataDrives })}
        landmark={advice.code}
        testID="snapraid-advice"
      />
    ),
  )
}
