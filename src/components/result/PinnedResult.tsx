import type { ReactNode } from 'react'
import type { Result } from '@/engine'
import { resultSummary } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import AppText from '../ui/AppText'
import Emphasis from '../ui/Emphasis'

interface Props {
  result: Result
  /** Shown in place of the figures while the setup is invalid. */
  reason: string | null
  /** Comes before the figures. */
  name?: string
  testID: string
}

export default function PinnedResult({ result, reason, name, testID }: Props): ReactNode {
  const words = useWords()
  const named = (text: string): string => (name ? `${name} · ${text}` : text)
  return (
    <AppText
      role="img"
      aria-label={reason ?? named(resultSummary(words, result))}
      testID={testID}
      kind="note"
      className={`text-center ${reason ? 'text-error' : ''}`}
    >
      {reason ?? <Emphasis text={named(resultSummary(words, result, 'pinned'))} />}
    </AppText>
  )
}
