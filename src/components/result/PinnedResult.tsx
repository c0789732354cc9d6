import type { ReactNode } from 'react'
import type { Result } from '@/engine'
import { resultSummary } from '@/lib/i18n/phrases'
import { NO_FIGURE, useWords } from '@/lib/i18n/words'
import AppText from '../ui/AppText'
import Emphasis from '../ui/Emphasis'

interface Props {
  result: Result
}

/** Keeps usable, raw and efficiency in view when the inputs are too tall to dock. */
export default function PinnedResult({ result }: Props): ReactNode {
  const words = useWords()

  return (
    <AppText
      role="img"
      aria-label={result.valid ? resultSummary(words, result) : words.t('result.none')}
      testID="classic-pinned"
      kind="caption"
      className="text-center"
    >
      {result.valid ? <Emphasis text={resultSummary(words, result, 'pinned')} /> : NO_FIGURE}
    </AppText>
  )
}
