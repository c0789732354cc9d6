import type { ReactNode } from 'react'
import AppText from './AppText'
import Touchable from './Touchable'

interface Props {
  label: string
  onPress: () => void
  testID: string
}

export default function TextButton({ label, onPress, testID }: Props): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      testID={testID}
      className="min-h-touch min-w-touch max-w-full items-end justify-center"
    >
      <AppText kind="strong" color="accent">
        {label}
      </AppText>
    </Touchable>
  )
}
