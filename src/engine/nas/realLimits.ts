import type { NasConfig, Upgrade } from '../types'
import { toGB, toTB } from '../units'
import { sizesLargestFirst, withBaySize } from './bays'
import { findNasError } from './errors'
import { parityOf, usableGBOf } from './systems'

const DSM_MOST_MIRRORS = 4
const UNRAID_MOST_DATA_DRIVES = 28

/** Where the real product gives less than its formula, or refuses the setup. */
export interface RealLimit {
  code: 'THREE_DRIVE_LAYER' | 'TOO_MANY_MIRRORS' | 'TOO_MANY_DATA_DRIVES'
  /** The count that the product's rule names. */
  drives: number
  /** The most that the product gives from these drives. */
  usableTB: number
}

export function realLimitOf(config: NasConfig): RealLimit | null {
  if (findNasError(config)) return null
  const sizesGB = sizesLargestFirst(config.bays)
  const { system } = config

  // SHR-2's layers are RAID 6, which needs four drives. On three, a layer gives its own height.
  if (system === 'SHR2' && sizesGB[2] > sizesGB[3]) {
    const usableTB = toTB(usableGBOf(config, sizesGB) - (sizesGB[2] - sizesGB[3]))
    return { code: 'THREE_DRIVE_LAYER', drives: 4, usableTB }
  }

  const atMost = (code: RealLimit['code'], drives: number, parity = 0): RealLimit | null =>
    sizesGB.length > drives + parity
      ? { code, drives, usableTB: toTB(usableGBOf(config, sizesGB.slice(0, drives + parity))) }
      : null
  if (system === 'SYN_RAID1') return atMost('TOO_MANY_MIRRORS', DSM_MOST_MIRRORS)
  if (system === 'UNRAID')
    return atMost('TOO_MANY_DATA_DRIVES', UNRAID_MOST_DATA_DRIVES, parityOf(config))
  return null
}

/** The limit that a purchase would run into, and what it would gain within it. */
export function realUpgradeOf(
  config: NasConfig,
  { bayIndex, newSizeTB }: Upgrade,
): { limit: RealLimit; gainTB: number } | null {
  const limit = realLimitOf({ ...config, bays: withBaySize(config.bays, bayIndex, newSizeTB) })
  if (!limit) return null
  const before = realLimitOf(config)
  const beforeGB = before
    ? toGB(before.usableTB)
    : usableGBOf(config, sizesLargestFirst(config.bays))
  return { limit, gainTB: toTB(toGB(limit.usableTB) - beforeGB) }
}
