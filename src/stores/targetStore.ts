import { create } from 'zustand'
import type { Entry } from '@/lib/input/readAmount'

export interface Need extends Entry {
  headroom: boolean
}

/** What the user has asked of Target, so that levels can be compared on it. Never stored. */
export const useTargetStore = create<Need | null>(() => null)

export function setNeed(need: Need): void {
  useTargetStore.setState(need, true)
}
