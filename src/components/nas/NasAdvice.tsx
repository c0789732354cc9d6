import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useWords } from '@/lib/i18n/words'
import { nasSetup } from '@/stores/nasStore'
import Notice from '../Notice'
import WideRaidzNotice from '../WideRaidzNotice'

export default function NasAdvice(): ReactNode {
  const { t } = useWords()
  const warnings = useStore(nasSetup, ({ result }) => result.warnings)

  return warnings.map((warning) =>
    warning.code === 'WIDE_RAIDZ' ? (
      <WideRaidzNotice key={warning.code} width={warning.width} />
    ) : (
      <Notice
        key={warning.code}
        tone="caution"
        title={t('snapraid.title', { count: warning.recommended })}
        body={t('snapraid.body', { count: warning.dataDrives })}
        testID="snapraid-advice"
      />
    ),
  )
}
