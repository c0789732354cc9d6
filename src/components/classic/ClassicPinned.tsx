import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { classicReason } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { calculatedClassic } from '@/stores/classicStore'
import PinnedResult from '../result/PinnedResult'

export default function ClassicPinned(): ReactNode {
  const words = useWords()
  const { config, result } = useStore(calculatedClassic)
  const reason = result.error && classicReason(words, config, result.error)
  return <PinnedResult result={result} reason={reason} testID="classic-pinned" />
}
