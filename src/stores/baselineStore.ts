import { create } from 'zustand'
import { calculateNas, type Baseline } from '@/engine'
import { useNasStore } from './nasStore'

export const useBaselineStore = create<Baseline | null>(() => null)

export function saveBaseline(): void {
  const config = useNasStore.getState()
  const baseline = { config, savedAt: new Date().toISOString(), result: calculateNas(config) }
  useBaselineStore.setState(baseline, true)
}

export function clearBaseline(): void {
  useBaselineStore.setState(null, true)
}
