import type { ReactNode } from 'react'
import type { Result } from '@/engine'
import { resultSummary, sideBySide } from '@/lib/i18n/phrases'
import { useWords } from '@/lib/i18n/words'
import { LARGEST_BAR_SCALE } from '@/lib/layout/metrics'
import AppText from '../ui/AppText'
import Emphasis from '../ui/Emphasis'

interface Props {
  result: Result
  /** Shown in place of the figures while the setup is invalid. */
  reason: string | null
  /** Comes before the figures. */
  name?: string
  caution?: string
  testID: string
}

export default function PinnedResult({ result, reason, name, caution, testID }: Props): ReactNode {
  const words = useWords()
  return (
    <Emphasis
      text={reason ?? sideBySide([name, resultSummary(words, result, 'pinned')])}
      role="img"
      aria-label={reason ?? sideBySide([name, resultSummary(words, result), caution])}
      testID={testID}
      kind="note"
      maxFontSizeMultiplier={LARGEST_BAR_SCALE}
      color={reason ? 'error' : undefined}
      align="center"
    >
      {!!caution && (
        <AppText
          kind="strong"
          maxFontSizeMultiplier={LARGEST_BAR_SCALE}
          color="caution"
        >{`\n${caution}`}</AppText>
      )}
    </Emphasis>
  )
}
