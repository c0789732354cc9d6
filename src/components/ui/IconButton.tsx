import type { ReactNode } from 'react'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

interface Props {
  icon: IconName
  label: string
  onPress: () => void
  testID: string
}

export default function IconButton({ icon, label, onPress, testID }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      testID={testID}
      className="size-touch items-center justify-center"
    >
      <Icon name={icon} color="accent" size={24} />
    </Touchable>
  )
}
