import { create } from 'zustand'

type Fold = 'odds' | 'working'

/** Which of Classic's folded parts are open. Never stored. */
export const useFoldsStore = create<Record<Fold, boolean>>(() => ({ odds: false, working: false }))

export function toggleFold(fold: Fold): void {
  useFoldsStore.setState((open) => ({ [fold]: !open[fold] }))
}
