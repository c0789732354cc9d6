import type { StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'

/** Choosing what is already chosen is no change: nothing is redrawn, reset or written. */
export function change<T extends object>(store: StoreApi<T>, changes: Partial<T>): void {
  store.setState((state) => {
    const next = { ...state, ...changes }
    return shallow(state, next) ? state : next
  })
}
