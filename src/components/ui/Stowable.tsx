import type { ReactNode } from 'react'
import { View } from 'react-native'

interface Props {
  stowed: boolean
  /** For the end of a pane, whose scroll would jump if it got shorter. */
  keepsRoom?: boolean
  children: ReactNode
}

/** Puts cards out of sight and reach without unmounting them, which would be slow to undo. */
export default function Stowable({ stowed, keepsRoom, children }: Props): ReactNode {
  const away = keepsRoom ? 'opacity-0 web:invisible' : 'stowed absolute h-0 w-full overflow-hidden'
  return (
    <View aria-hidden={stowed} collapsable={false} className={`gap-2 ${stowed ? away : ''}`}>
      {children}
    </View>
  )
}
