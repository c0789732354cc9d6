import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { arrayStatus } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { failureOutcome } from '@/stores/failedDrivesStore'
import Badge from '../ui/Badge'

export default function ArrayStatus(): ReactNode {
  const words = useWords()
  const outcome = useStore(failureOutcome)
  if (!outcome) return null

  const tone = outcome.lostGroups.length > 0 ? 'bad' : 'good'
  return <Badge text={arrayStatus(words, outcome)} tone={tone} testID="array-status" />
}
