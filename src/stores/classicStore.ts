import { create } from 'zustand'
import {
  calculateClassic,
  clamp,
  DRIVE_RANGE,
  hasGroups,
  nearestValid,
  withLevel,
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

export const calculatedClassic = derive(useClassicStore, (config) => {
  const result = calculateClassic(config)
  // While the setup is invalid, the cards that describe an array are stowed, drawn for its fix.
  const drawn = nearestValid(config)
  return {
    config,
    result,
    drawn: { ...drawn, result: result.valid ? result : calculateClassic(drawn.config) },
  }
})

export function changeClassic(changes: Partial<ClassicConfig>): void {
  change(useClassicStore, changes)
}

/** What the user last chose, which a look at another level must not change. Never stored. */
let chosenGroups = 1

/** Takes the current group count as the user's choice. */
export function adoptGroups(): void {
  chosenGroups = useClassicStore.getState().groupCount
}

/** A split, a fix or a target's row: under a level that has groups, each is a choice of them. */
export function chooseSetup(changes: Partial<ClassicConfig>): void {
  changeClassic(changes)
  if (hasGroups(useClassicStore.getState().level)) adoptGroups()
}

export function setupAtLevel(level: Level): ClassicConfig {
  const { config, result } = calculatedClassic.getState()
  const alreadyThere = level === config.level && result.valid
  return alreadyThere ? config : withLevel({ ...config, groupCount: chosenGroups }, level)
}

export function pickLevel(level: Level): void {
  changeClassic(setupAtLevel(level))
}

export function stepDrives(by: number): void {
  changeClassic({ driveCount: clamp(useClassicStore.getState().driveCount + by, DRIVE_RANGE) })
}
