import { create } from 'zustand'
import { baysOf, calculateNas, clamp, withBaySize, type NasConfig, type Range } from '@/engine'
import { change } from './change'
import { derive } from './derive'

export const useNasStore = create<NasConfig>(() => ({
  system: 'SHR',
  bays: baysOf([4, 4, 8, 8]),
  parityCount: 1,
}))

export const nasSetup = derive(useNasStore, (config) => ({
  config,
  result: calculateNas(config),
}))

export const largestDriveTB = derive(useNasStore, ({ bays }) =>
  Math.max(...bays.map((bay) => bay.sizeTB ?? 0)),
)

export function changeNas(changes: Partial<NasConfig>): void {
  change(useNasStore, changes)
}

export function setBaySize(index: number, sizeTB: number | null): void {
  const { bays } = useNasStore.getState()
  if (bays[index].sizeTB !== sizeTB) changeNas({ bays: withBaySize(bays, index, sizeTB) })
}

/** Steps from the count that is shown, which the system may have held below the stored one. */
export function stepParity(by: number, range: Range): void {
  changeNas({ parityCount: clamp(clamp(useNasStore.getState().parityCount, range) + by, range) })
}
