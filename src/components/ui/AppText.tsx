import type { ReactNode } from 'react'
import { Text, type TextProps } from 'react-native'
import { useWords } from '@/lib/i18n/words'

const KINDS = {
  hero: 'type-hero',
  title: 'type-title',
  figure: 'type-figure',
  section: 'type-section',
  value: 'type-value',
  body: 'type-body',
  note: 'type-note',
  strong: 'type-strong',
  caption: 'type-caption',
  tiny: 'type-tiny',
}

export type TextKind = keyof typeof KINDS

// iOS scales text up to 3.6 times, at which one word in these would be wider than a phone.
const LARGEST_SCALES: Partial<Record<TextKind, number>> = { hero: 1.8, title: 1.6, figure: 2.4 }

interface Props extends TextProps {
  kind: TextKind
}

export default function AppText({ kind, className = '', ...text }: Props): ReactNode {
  const { language } = useWords()
  return (
    <Text
      accessibilityLanguage={language}
      maxFontSizeMultiplier={LARGEST_SCALES[kind]}
      className={`${KINDS[kind]} ${className}`}
      {...text}
    />
  )
}
