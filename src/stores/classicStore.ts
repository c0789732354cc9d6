import { create } from 'zustand'
import {
  calculateClassic,
  clamp,
  DRIVE_RANGE,
  geometryOf,
  groupCountRange,
  withLevel,
  workingOf,
  type ClassicConfig,
  type Level,
} from '@/engine'
import { change } from './change'
import { derive } from './derive'

export const useClassicStore = create<ClassicConfig>(() => ({
  level: 'RAID5',
  driveCount: 4,
  driveSizeTB: 8,
  groupCount: 1,
}))

export const classicSetup = derive(useClassicStore, (config) => {
  const result = calculateClassic(config)
  return { config, result, geometry: geometryOf(config), working: workingOf(config, result) }
})

export function changeClassic(changes: Partial<ClassicConfig>): void {
  change(useClassicStore, changes)
}

export function pickLevel(level: Level): void {
  changeClassic(withLevel(useClassicStore.getState(), level))
}

export function stepDrives(by: number): void {
  changeClassic({ driveCount: clamp(useClassicStore.getState().driveCount + by, DRIVE_RANGE) })
}

export function stepGroups(by: number): void {
  const { level, groupCount } = useClassicStore.getState()
  changeClassic({ groupCount: clamp(groupCount + by, groupCountRange(level)) })
}
