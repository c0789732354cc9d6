import { create } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { Baseline, NasConfig } from '@/engine'
import { changeNas, calculatedNas, useNasStore } from './nasStore'

export const useBaselineStore = create<Baseline | null>(() => null)

interface Undo {
  action: 'save' | 'revert' | 'clear'
  config: NasConfig
  baseline: Baseline
}

/** What the last baseline action replaced, until the next change. Never stored. */
export const useUndoStore = create<Undo | null>(() => null)

const forgetUndo = (): void => useUndoStore.setState(null, true)
useNasStore.subscribe(forgetUndo)
useBaselineStore.subscribe(forgetUndo)

function undoably(action: Undo['action'], act: () => void): void {
  const [config, baseline] = [useNasStore.getState(), useBaselineStore.getState()]
  // Saving or reverting to what is already there must not use up the undo of what went before.
  if (action !== 'clear' && shallow(config, baseline?.config)) return
  act()
  if (baseline) useUndoStore.setState({ action, config, baseline }, true)
}

export function saveBaseline(): void {
  const { config, result } = calculatedNas.getState()
  undoably('save', () =>
    useBaselineStore.setState({ config, savedAt: new Date().toISOString(), result }, true),
  )
}

export function revertToBaseline(): void {
  undoably('revert', () => changeNas({ ...useBaselineStore.getState()?.config }))
}

export function clearBaseline(): void {
  undoably('clear', () => useBaselineStore.setState(null, true))
}

export function undoBaselineAction(): void {
  const undo = useUndoStore.getState()
  if (!undo) return
  changeNas(undo.config)
  useBaselineStore.setState(undo.baseline, true)
}
