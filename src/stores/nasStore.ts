import { create } from 'zustand'
import { baysOf, calculateNas, withBaySize, type NasConfig } from '@/engine'
import { change } from './change'
import { derive } from './derive'

export const useNasStore = create<NasConfig>(() => ({
  system: 'SHR',
  bays: baysOf([4, 4, 8, 8]),
  parityCount: 1,
}))

export const selectNasResult = derive(calculateNas)

export function changeNas(changes: Partial<NasConfig>): void {
  change(useNasStore, changes)
}

export function setBaySize(index: number, sizeTB: number | null): void {
  const { bays } = useNasStore.getState()
  if (bays[index].sizeTB !== sizeTB) changeNas({ bays: withBaySize(bays, index, sizeTB) })
}
