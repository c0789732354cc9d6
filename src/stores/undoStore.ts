import { create } from 'zustand'

interface Undo {
  action: 'save' | 'revert' | 'clear' | 'upgrade'
  restore: () => void
}

/** The way back from the last action on NAS, until the next change. Never stored. */
export const useUndoStore = create<Undo | null>(() => null)

export function offerUndo(action: Undo['action'], restore: () => void): void {
  useUndoStore.setState({ action, restore }, true)
}

export function forgetUndo(): void {
  useUndoStore.setState(null, true)
}
