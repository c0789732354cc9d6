import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { ReadonlyStore } from '@/stores/derive'

interface Props<State> {
  from: ReadonlyStore<State>
  children: (state: State) => ReactNode
}

/**
 * Follows a store from inside a Text, so that a tap redraws the words and not the views around
 * them. Redrawn views are most of what a tap costs.
 */
export default function Live<State>({ from, children }: Props<State>): ReactNode {
  return children(useStore(from))
}
