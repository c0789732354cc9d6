import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useWords } from '@/lib/i18n/words'
import { nasSetup } from '@/stores/nasStore'
import Notice from '../ui/Notice'

export default function SnapraidNotice(): ReactNode {
  const { t } = useWords()
  const advice = useStore(nasSetup, ({ result }) =>
    result.warnings.find((warning) => warning.code === 'SNAPRAID_PARITY'),
  )
  if (!advice) return null

  return (
    <Notice
      tone="caution"
      title={t('snapraid.title', { count: advice.recommended })}
      body={t('snapraid.body', { count: advice.dataDrives })}
      testID="snapraid-advice"
    />
  )
}
