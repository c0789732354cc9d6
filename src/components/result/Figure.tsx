import type { ReactNode } from 'react'
import { NO_FIGURE, useWords } from '@/lib/i18n/words'
import AppText, { type AppTextProps } from '../ui/AppText'

/** With no children, as while the setup is invalid, it shows a dash. */
export default function Figure({ children, ...text }: AppTextProps): ReactNode {
  const { t } = useWords()
  return (
    <AppText
      // Never unset: iOS would keep the last role.
      role={children ? 'none' : 'img'}
      aria-label={children ? undefined : t('result.none')}
      {...text}
    >
      {children || NO_FIGURE}
    </AppText>
  )
}
