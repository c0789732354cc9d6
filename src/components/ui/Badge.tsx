import type { ReactNode } from 'react'
import { Text } from 'react-native'

const TONES = {
  good: 'bg-good-tint text-good',
  bad: 'bg-error-tint text-error',
  neutral: 'bg-field text-secondary',
}

interface Props {
  text: string
  tone: keyof typeof TONES
  testID?: string
}

export default function Badge({ text, tone, testID }: Props): ReactNode {
  return (
    <Text
      testID={testID}
      className={`type-strong max-w-full overflow-hidden rounded-md px-2.5 py-1 ${TONES[tone]}`}
    >
      {text}
    </Text>
  )
}
