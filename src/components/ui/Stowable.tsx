import type { ReactNode } from 'react'
import { View } from 'react-native'

interface Props {
  stowed: boolean
  children: ReactNode
}

/** Puts cards out of sight and reach without unmounting them, which would be slow to undo. */
export default function Stowable({ stowed, children }: Props): ReactNode {
  return (
    <View
      aria-hidden={stowed}
      collapsable={false}
      className={stowed ? 'stowed absolute h-0 w-full gap-2 overflow-hidden' : 'gap-2'}
    >
      {children}
    </View>
  )
}
