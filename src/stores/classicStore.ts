import { create } from 'zustand'
import { calculateClassic, type ClassicConfig } from '@/engine'
import { change } from './change'
import { derive } from './derive'

export const useClassicStore = create<ClassicConfig>(() => ({
  level: 'RAID5',
  driveCount: 4,
  driveSizeTB: 8,
  groupCount: 1,
}))

export const selectClassicResult = derive(calculateClassic)

export function changeClassic(changes: Partial<ClassicConfig>): void {
  change(useClassicStore, changes)
}
