import { BAY_RANGE, clamp, PARITY_RANGE } from '../limits'
import type { NasConfig, Range, System } from '../types'
import { cutToSmallest, inLayers, inTwoCopies, withParityDrives } from './allocators'
import type { Allocator } from './allocators'

interface CommonRule {
  maxBays: number
  allocate: Allocator
  raidz: boolean
}

/** A system either fixes its redundancy or lets the user choose a number of parity drives. */
export type SystemRule = CommonRule &
  (
    | { minDrives: number; tolerance: number | 'allButOne'; parityRange?: undefined }
    | { parityRange: Range }
  )

const synology = { maxBays: 12, raidz: false }
const selfBuilt = { maxBays: BAY_RANGE.max, raidz: false }
const striped = cutToSmallest('parity')
const mirrored = cutToSmallest('mirror')
const raidz = { ...selfBuilt, allocate: striped, raidz: true }

export const SYSTEM_RULES: Record<System, SystemRule> = {
  SHR: { ...synology, allocate: inLayers, minDrives: 2, tolerance: 1 },
  SHR2: { ...synology, allocate: inLayers, minDrives: 4, tolerance: 2 },
  SYN_RAID1: { ...synology, allocate: mirrored, minDrives: 2, tolerance: 'allButOne' },
  SYN_RAID5: { ...synology, allocate: striped, minDrives: 3, tolerance: 1 },
  SYN_RAID6: { ...synology, allocate: striped, minDrives: 4, tolerance: 2 },
  UNRAID: { ...selfBuilt, allocate: withParityDrives, parityRange: { min: 1, max: 2 } },
  RAIDZ1: { ...raidz, minDrives: 3, tolerance: 1 },
  RAIDZ2: { ...raidz, minDrives: 4, tolerance: 2 },
  RAIDZ3: { ...raidz, minDrives: 5, tolerance: 3 },
  SNAPRAID: { ...selfBuilt, allocate: withParityDrives, parityRange: PARITY_RANGE },
  BTRFS_RAID1: { ...selfBuilt, allocate: inTwoCopies, minDrives: 2, tolerance: 1 },
}

/** For the systems that let it be chosen, held to their own range; 0 for the others. */
export function parityOf({ system, parityCount }: NasConfig): number {
  const { parityRange } = SYSTEM_RULES[system]
  return parityRange ? clamp(parityCount, parityRange) : 0
}

export function minDrivesOf(config: NasConfig): number {
  const rule = SYSTEM_RULES[config.system]
  return rule.parityRange ? parityOf(config) + 1 : rule.minDrives
}

export function toleranceOf(config: NasConfig, driveCount: number): number {
  const rule = SYSTEM_RULES[config.system]
  if (rule.parityRange) return parityOf(config)
  return rule.tolerance === 'allButOne' ? driveCount - 1 : rule.tolerance
}

/** Usable space alone, for drives sorted largest first. */
export function usableGBOf(config: NasConfig, sizesGB: number[]): number {
  let usableGB = 0
  const tolerance = toleranceOf(config, sizesGB.length)
  SYSTEM_RULES[config.system].allocate(sizesGB, tolerance, (role, heightGB, from, to) => {
    if (role === 'data') usableGB += heightGB * (to - from)
  })
  return usableGB
}
