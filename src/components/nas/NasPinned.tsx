import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { nasCautions, nasReason } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { TOPIC_NAMES } from '@/lib/topics/names'
import { calculatedNas } from '@/stores/nasStore'
import PinnedResult from '../result/PinnedResult'

export default function NasPinned(): ReactNode {
  const words = useWords()
  const { config, result } = useStore(calculatedNas)
  const reason = result.error && nasReason(words, config, result.error)
  return (
    <PinnedResult
      result={result}
      reason={reason}
      name={TOPIC_NAMES[config.system]}
      caution={nasCautions(words, config, result)}
      testID="nas-pinned"
    />
  )
}
