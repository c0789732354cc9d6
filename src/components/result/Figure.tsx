import type { ReactNode } from 'react'
import { NO_FIGURE, useWords } from '@/lib/i18n/words'
import { useLargeText } from '@/lib/layout/useLargeText'
import type { TextKind } from '@/lib/theme/typeScale'
import AppText from '../ui/AppText'

const SHRINK_TO_FIT = { numberOfLines: 1, adjustsFontSizeToFit: true }

interface Props {
  kind?: TextKind
  className?: string
  /** For a figure with a note, which wraps between its words where a bare figure shrinks. */
  wraps?: boolean
  testID?: string
  /** False or null while the setup is invalid, which shows a dash. */
  children: ReactNode
}

export default function Figure({
  kind = 'value',
  className,
  wraps,
  testID,
  children,
}: Props): ReactNode {
  const { t } = useWords()
  const largeText = useLargeText()
  return (
    <AppText
      kind={kind}
      // Never unset: iOS would keep the last role.
      role={children ? 'none' : 'img'}
      aria-label={children ? undefined : t('result.none')}
      {...(largeText && !wraps && SHRINK_TO_FIT)}
      testID={testID}
      className={className}
    >
      {children || NO_FIGURE}
    </AppText>
  )
}
