import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import Icon, { type IconName } from './Icon'

interface Props {
  icon: IconName
  label: string
  onPress: () => void
  testID: string
}

export default function IconButton({ icon, label, onPress, testID }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      testID={testID}
      className="size-touch items-center justify-center active:opacity-60"
    >
      <Icon name={icon} color="accent" size={24} />
    </Pressable>
  )
}
