import type { ReactNode } from 'react'
import AppText from './AppText'
import Icon from './Icon'
import Touchable from './Touchable'

interface Props {
  label: string
  open: boolean
  onPress: () => void
  testID: string
  className?: string
}

/** Opens and shuts what follows it, at the foot of a card. */
export default function FoldRow({
  label,
  open,
  onPress,
  testID,
  className = '',
}: Props): ReactNode {
  return (
    <Touchable
      aria-expanded={open}
      onPress={onPress}
      testID={testID}
      className={`-mb-3 min-h-touch flex-row items-center gap-2 ${className}`}
    >
      <AppText kind="strong" className="flex-1 my-2">
        {label}
      </AppText>
      <Icon name={open ? 'up' : 'down'} color="accent" />
    </Touchable>
  )
}
