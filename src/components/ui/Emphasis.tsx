import type { ReactNode } from 'react'
import type { TextKind } from '@/lib/theme/typeScale'
import AppText, { type AppTextProps } from './AppText'

interface Props extends AppTextProps {
  /** A whole translated sentence, with <b></b> around the one part that stands out. */
  text: string
  strongKind?: TextKind
}

export default function Emphasis({
  text,
  strongKind = 'value',
  children,
  ...rest
}: Props): ReactNode {
  const [before, strong, after] = text.split(/<\/?b>/)
  return (
    <AppText {...rest}>
      {before}
      <AppText kind={strongKind} maxFontSizeMultiplier={rest.maxFontSizeMultiplier}>
        {strong}
      </AppText>
      {after}
      {children}
    </AppText>
  )
}
