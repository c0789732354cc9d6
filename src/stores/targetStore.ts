import { create } from 'zustand'
import type { Entry } from '@/lib/input/readAmount'

export interface Need extends Entry {
  headroom: boolean
}

/** What the user has asked of Target, so that levels can be compared on it. Never stored. */
export const useTargetStore = create<Need | null>(() => null)

/** `first` is what the sheet showed before the user had changed anything. */
export function changeNeed(first: Need, changes: Partial<Need>): void {
  useTargetStore.setState((need) => ({ ...(need ?? first), ...changes }), true)
}
