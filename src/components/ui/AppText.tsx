import { Children, type ReactNode } from 'react'
import { Text, type TextProps } from 'react-native'
import { useWords } from '@/lib/i18n/words'
import { useTextRoom } from '@/lib/layout/textRoom'
import type { Color } from '@/lib/theme/palette'
import { scaleThatFits, TYPE_SCALE, type TextKind } from '@/lib/theme/typeScale'
import { usePalette } from '@/lib/theme/usePalette'

const QUIET_KINDS: TextKind[] = ['note', 'caption', 'tiny']
const SHRINKS = { flexShrink: 1 }

export interface AppTextProps extends TextProps {
  kind: TextKind
  color?: Color
  /** Wraps to leave room for the rest of its row. */
  shrinks?: boolean
  align?: 'center' | 'right'
}

export default function AppText({
  kind,
  color,
  align,
  shrinks,
  style,
  ...text
}: AppTextProps): ReactNode {
  const { language } = useWords()
  const { fontScale, room } = useTextRoom()
  const ownText = (): string =>
    Children.toArray(text.children)
      .filter((child) => typeof child === 'string')
      .join(' ')
  const scale = fontScale > 1 ? scaleThatFits(ownText(), kind, fontScale, room) : fontScale
  const ink = usePalette()[color ?? (QUIET_KINDS.includes(kind) ? 'secondary' : 'ink')]
  return (
    <Text
      // NativeWind's wrapper doubles the cost of a text, and only a class needs it.
      cssInterop={text.className !== undefined}
      accessibilityLanguage={language}
      // Left unset, it is that of the text around this one.
      maxFontSizeMultiplier={scale < fontScale ? scale : undefined}
      style={[TYPE_SCALE[kind], { color: ink, textAlign: align }, shrinks && SHRINKS, style]}
      {...text}
    />
  )
}
