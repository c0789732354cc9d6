import type { ClassicConfig, Geometry, Level } from '../types'
import { toGB, toTB } from '../units'
import { dataDrivesOf } from './geometry'
import { canRebuild, LEVEL_RULES } from './levels'

/** Of a hard drive: with no other load, and in an array that is in use. */
export const REBUILD_MB_PER_SECOND = { idle: 200, busy: 30 }

/** Textbook multiples of one drive, with no cache. */
export interface Speed {
  reads: number
  writes: number
  sequential: number
}

type LevelAndSize = Pick<ClassicConfig, 'level' | 'driveSizeTB'>

export interface Rebuild {
  idleSeconds: number
  busySeconds: number
  readTB: number
}

export function speedOf(level: Level, geometry: Geometry): Speed {
  const { groups, width, tolerance } = geometry
  const { raidz, redundancy } = LEVEL_RULES[level]
  const drives = groups * width
  const sequential = dataDrivesOf(geometry)
  if (level === 'JBOD') return { reads: 1, writes: 1, sequential: 1 }
  // RAID-Z spreads each block over its whole group, which so seeks as one drive.
  if (raidz) return { reads: groups, writes: groups, sequential }

  // A small write goes to every copy, or reads and rewrites its block and each parity block.
  const operations =
    redundancy === 'mirror' || tolerance === 0 ? tolerance + 1 : 2 * (tolerance + 1)
  return { reads: drives, writes: drives / operations, sequential }
}

/** Of one full drive. */
export function rebuildOf(config: LevelAndSize, geometry: Geometry): Rebuild | null {
  if (!canRebuild(config.level)) return null
  const driveMB = toGB(config.driveSizeTB) * 1000
  return {
    idleSeconds: driveMB / REBUILD_MB_PER_SECOND.idle,
    busySeconds: driveMB / REBUILD_MB_PER_SECOND.busy,
    readTB: rebuildReadTB(config, geometry),
  }
}

export function rebuildReadTB({ level, driveSizeTB }: LevelAndSize, { width }: Geometry): number {
  const drivesRead = LEVEL_RULES[level].redundancy === 'mirror' ? 1 : width - 1
  return toTB(drivesRead * toGB(driveSizeTB))
}
