import type { ReactNode, Ref } from 'react'
import { View } from 'react-native'
import { CARD_INSET } from '@/lib/layout/metrics'
import { usePalette } from '@/lib/theme/usePalette'
import AppText from './AppText'

const CARD = { flexGrow: 1, gap: 8, padding: CARD_INSET - 1, borderWidth: 1, borderRadius: 12 }

interface Props {
  title?: string
  tone?: 'caution' | 'error'
  testID?: string
  ref?: Ref<View>
  children: ReactNode
}

export default function Card({ title, tone, testID, ref, children }: Props): ReactNode {
  const palette = usePalette()
  const borderColor = palette[tone ?? 'border']
  const backgroundColor = tone ? palette[`${tone}-tint`] : palette.card
  return (
    <View
      ref={ref}
      testID={testID}
      cssInterop={false}
      style={{ ...CARD, borderColor, backgroundColor }}
    >
      {title !== undefined && (
        <AppText role="heading" kind="section">
          {title}
        </AppText>
      )}
      {children}
    </View>
  )
}
