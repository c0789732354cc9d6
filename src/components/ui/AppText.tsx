import type { ReactNode } from 'react'
import { Text, type TextProps } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import type { Color } from '@/lib/theme/palette'
import { TYPE_SCALE, type TextKind } from '@/lib/theme/typeScale'
import { usePalette } from '@/lib/theme/usePalette'

const QUIET_KINDS: TextKind[] = ['note', 'caption', 'tiny']

// iOS scales text up to 3.6 times, at which one word in these would be wider than a phone.
const LARGEST_SCALES: Partial<Record<TextKind, number>> = {
  hero: 1.8,
  longHero: 1.8,
  title: 1.6,
  figure: 2.4,
}

export interface AppTextProps extends TextProps {
  kind: TextKind
  color?: Color
  align?: 'center' | 'right'
}

export default function AppText({ kind, color, align, style, ...text }: AppTextProps): ReactNode {
  const { language } = useWords()
  const ink = usePalette()[color ?? (QUIET_KINDS.includes(kind) ? 'secondary' : 'ink')]
  return (
    <Text
      // NativeWind's wrapper doubles the cost of a text, and only a class needs it.
      cssInterop={text.className !== undefined}
      accessibilityLanguage={language}
      maxFontSizeMultiplier={LARGEST_SCALES[kind]}
      style={[TYPE_SCALE[kind], { color: ink, textAlign: align }, style]}
      {...text}
    />
  )
}
