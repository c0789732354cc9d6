import type { ReactNode } from 'react'
import AppText from './AppText'

const TONES = {
  good: 'bg-good-tint text-good',
  caution: 'bg-caution-tint text-caution',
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
    <AppText
      testID={testID}
      kind="strong"
      className={`max-w-full overflow-hidden rounded-md px-2 py-0.5 ${TONES[tone]}`}
    >
      {text}
    </AppText>
  )
}
