import type { ReactNode } from 'react'
import AppText from './AppText'

const TONES = {
  good: { fill: 'bg-good-tint', color: 'good' },
  caution: { fill: 'bg-caution-tint', color: 'caution' },
  bad: { fill: 'bg-error-tint', color: 'error' },
  neutral: { fill: 'bg-field', color: 'secondary' },
} as const

interface Props {
  text: string
  tone: keyof typeof TONES
  className?: string
  testID?: string
}

export default function Badge({ text, tone, className = '', testID }: Props): ReactNode {
  return (
    <AppText
      testID={testID}
      kind="strong"
      color={TONES[tone].color}
      style={{ paddingTop: 2, paddingBottom: 2.01 }}
      className={`shrink overflow-hidden rounded-md px-2 ${TONES[tone].fill} ${className}`}
    >
      {text}
    </AppText>
  )
}
