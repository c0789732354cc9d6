import type { ClassicConfig, Level } from '../types'

export interface LevelRule {
  /** One group of all the drives, mirrored pairs, or as many groups as the user chooses. */
  grouping: 'single' | 'pairs' | 'chosen'
  minGroups: number
  minWidth: number
  /** Failures that one group survives. */
  tolerance: number | 'allButOne'
  redundancy: 'parity' | 'mirror'
  raidz: boolean
  /** Set for the single-parity levels, which have no protection during a rebuild. */
  safer?: Level
}

const plain = { grouping: 'single', minGroups: 1, redundancy: 'parity', raidz: false } as const
const mirrored = { ...plain, redundancy: 'mirror', minWidth: 2 } as const
const nested = { ...plain, grouping: 'chosen', minGroups: 2 } as const
const raidz = { ...plain, grouping: 'chosen', raidz: true } as const

export const LEVEL_RULES: Record<Level, LevelRule> = {
  RAID0: { ...plain, minWidth: 1, tolerance: 0 },
  RAID1: { ...mirrored, tolerance: 'allButOne' },
  RAID5: { ...plain, minWidth: 3, tolerance: 1, safer: 'RAID6' },
  RAID6: { ...plain, minWidth: 4, tolerance: 2 },
  RAID10: { ...mirrored, grouping: 'pairs', minGroups: 2, tolerance: 1 },
  RAID50: { ...nested, minWidth: 3, tolerance: 1, safer: 'RAID60' },
  RAID60: { ...nested, minWidth: 4, tolerance: 2 },
  JBOD: { ...plain, minWidth: 1, tolerance: 0 },
  Z1: { ...raidz, minWidth: 3, tolerance: 1, safer: 'Z2' },
  Z2: { ...raidz, minWidth: 4, tolerance: 2 },
  Z3: { ...raidz, minWidth: 5, tolerance: 3 },
}

/** Whether the user chooses the number of groups. */
export function hasGroups(level: Level): boolean {
  return LEVEL_RULES[level].grouping === 'chosen'
}

export function canRebuild(level: Level): boolean {
  return LEVEL_RULES[level].tolerance !== 0
}

/** A level that cannot rebuild has no use for spares, and ignores their count. */
export function sparesOf({ level, spareCount = 0 }: ClassicConfig): number {
  return canRebuild(level) ? spareCount : 0
}

export const TOP_RATING = 5

/**
 * Relative, not benchmarks. Speed follows the multiples in speed.ts; availability weighs the
 * failures always survived, and how much a rebuild reads.
 */
export const LEVEL_RATINGS: Record<Level, { speed: number; availability: number }> = {
  RAID0: { speed: 5, availability: 1 },
  RAID1: { speed: 2, availability: 4 },
  RAID5: { speed: 3, availability: 3 },
  RAID6: { speed: 2, availability: 4 },
  RAID10: { speed: 4, availability: 4 },
  RAID50: { speed: 3, availability: 3 },
  RAID60: { speed: 2, availability: 4 },
  JBOD: { speed: 1, availability: 1 },
  Z1: { speed: 2, availability: 3 },
  Z2: { speed: 2, availability: 4 },
  Z3: { speed: 2, availability: 5 },
}
