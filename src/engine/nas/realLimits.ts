import type { NasConfig, System } from '../types'
import { toGB, toTB } from '../units'
import { sizesLargestFirst } from './bays'
import { findNasError } from './errors'
import { parityOf, usableGBOf } from './systems'

/** Where the real product gives less than its formula, or refuses the setup. */
export interface RealLimit {
  code: 'THREE_DRIVE_LAYER' | 'TOO_MANY_MIRRORS' | 'TOO_MANY_DATA_DRIVES'
  /** The count that the product's rule names. */
  drives: number
  /** The most that the product gives from these drives. */
  usableTB: number
}

type Limit = (config: NasConfig, sizesGB: number[]) => RealLimit | null

/** SHR-2's layers are RAID 6, which needs four drives. On three, a layer gives its own height. */
const layersOfFour: Limit = (config, sizesGB) => {
  const lostGB = sizesGB[2] - sizesGB[3]
  return lostGB > 0
    ? { code: 'THREE_DRIVE_LAYER', drives: 4, usableTB: toTB(usableGBOf(config, sizesGB) - lostGB) }
    : null
}

/** Parity drives come on top of `drives`. */
function atMost(drives: number, code: RealLimit['code']): Limit {
  return (config, sizesGB) => {
    const usedGB = sizesGB.slice(0, drives + parityOf(config))
    return usedGB.length < sizesGB.length
      ? { code, drives, usableTB: toTB(usableGBOf(config, usedGB)) }
      : null
  }
}

const LIMITS: Record<System, Limit | null> = {
  SHR: null,
  SHR2: layersOfFour,
  SYN_RAID1: atMost(4, 'TOO_MANY_MIRRORS'),
  SYN_RAID5: null,
  SYN_RAID6: null,
  UNRAID: atMost(28, 'TOO_MANY_DATA_DRIVES'),
  RAIDZ1: null,
  RAIDZ2: null,
  RAIDZ3: null,
  SNAPRAID: null,
  BTRFS_RAID1: null,
}

export function realLimitOf(config: NasConfig): RealLimit | null {
  return findNasError(config) ? null : limitOn(config, sizesLargestFirst(config.bays))
}

/** What the real product gives, for drives sorted largest first. */
export function realUsableGBOf(config: NasConfig, sizesGB: number[]): number {
  const limit = limitOn(config, sizesGB)
  return limit ? toGB(limit.usableTB) : usableGBOf(config, sizesGB)
}

function limitOn(config: NasConfig, sizesGB: number[]): RealLimit | null {
  return LIMITS[config.system]?.(config, sizesGB) ?? null
}
