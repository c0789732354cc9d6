import type { NasConfig } from '../types'
import { toGB, toTB } from '../units'
import { sizesLargestFirst } from './bays'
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
  return findNasError(config) ? null : limitOn(config, sizesLargestFirst(config.bays))
}

/** What the real product gives, for drives sorted largest first. */
export function realUsableGBOf(config: NasConfig, sizesGB: number[]): number {
  const limit = limitOn(config, sizesGB)
  return limit ? toGB(limit.usableTB) : usableGBOf(config, sizesGB)
}

function limitOn(config: NasConfig, sizesGB: number[]): RealLimit | null {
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
