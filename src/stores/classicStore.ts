import { create } from 'zustand'
import {
  calculateClassic,
  clamp,
  DRIVE_RANGE,
  nearestValid,
  splitOnLeaving,
  type ClassicConfig,
} from '@/engine'
import { change } from './change'
import { derive } from './derive'

export const useClassicStore = create<ClassicConfig>(() => ({
  level: 'RAID5',
  driveCount: 4,
  driveSizeTB: 8,
  groupCount: 1,
}))

export const calculatedClassic = derive(useClassicStore, (config) => ({
  config,
  result: calculateClassic(config),
}))

const validSetup = derive(useClassicStore, (config) => nearestValid(config).config)

/** While the setup is invalid, the cards that describe an array are stowed, drawn for its fix. */
export const drawnArray = derive(validSetup, (config) => ({
  ...nearestValid(config),
  result: calculateClassic(config),
}))

export function changeClassic(changes: Partial<ClassicConfig>): void {
  const config = useClassicStore.getState()
  const { level = config.level } = changes
  const chosenSplit = level !== config.level && splitOnLeaving(config)
  change(useClassicStore, chosenSplit ? { ...changes, chosenSplit } : changes)
}

export function stepDrives(by: number): void {
  changeClassic({ driveCount: clamp(useClassicStore.getState().driveCount + by, DRIVE_RANGE) })
}
