import { create } from 'zustand'
import type { Baseline } from '@/engine'
import { changeNas, nasSetup } from './nasStore'

export const useBaselineStore = create<Baseline | null>(() => null)

export function saveBaseline(): void {
  const { config, result } = nasSetup.getState()
  useBaselineStore.setState({ config, savedAt: new Date().toISOString(), result }, true)
}

export function revertToBaseline(): void {
  changeNas({ ...useBaselineStore.getState()?.config })
}

export function clearBaseline(): void {
  useBaselineStore.setState(null, true)
}
