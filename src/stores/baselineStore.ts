import { create } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { Baseline } from '@/engine'
import { calculatedNas, changeNasUndoably } from './nasStore'
import { forgetUndo, offerUndo } from './undoStore'

export const useBaselineStore = create<Baseline | null>(() => null)

function setBaseline(baseline: Baseline | null): void {
  forgetUndo()
  useBaselineStore.setState(baseline, true)
}

/** Lets Undo bring back a baseline that the current one, or the lack of one, has replaced. */
export function offerBaselineBack(replaced: Baseline | null): void {
  if (replaced)
    offerUndo(useBaselineStore.getState() ? 'save' : 'clear', () => setBaseline(replaced))
}

function replaceBaseline(baseline: Baseline | null): void {
  const replaced = useBaselineStore.getState()
  setBaseline(baseline)
  offerBaselineBack(replaced)
}

/** Saving or reverting to what is already there must not use up the undo of what went before. */
function atBaseline(): boolean {
  return shallow(calculatedNas.getState().config, useBaselineStore.getState()?.config)
}

export function saveBaseline(): void {
  const { config, result } = calculatedNas.getState()
  if (!atBaseline()) replaceBaseline({ config, savedAt: new Date().toISOString(), result })
}

export function revertToBaseline(): void {
  if (!atBaseline()) changeNasUndoably('revert', { ...useBaselineStore.getState()?.config })
}

export function clearBaseline(): void {
  replaceBaseline(null)
}
