import type { ReactNode, Ref } from 'react'
import { View } from 'react-native'
import AppText from './AppText'

const TONES = {
  plain: 'border-border bg-card',
  caution: 'border-caution bg-caution-tint',
  error: 'border-error bg-error-tint',
}

interface Props {
  title?: string
  tone?: keyof typeof TONES
  testID?: string
  ref?: Ref<View>
  children: ReactNode
}

export default function Card({ title, tone = 'plain', testID, ref, children }: Props): ReactNode {
  return (
    <View
      ref={ref}
      testID={testID}
      className={`grow gap-2 rounded-card border p-3.5 ${TONES[tone]}`}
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
