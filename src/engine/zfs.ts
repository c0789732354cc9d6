import { clamp, WIDEST_ADVISED_GROUP } from './limits'
import type { Geometry, WideRaidzWarning } from './types'
import { GIB, KIB, MIB } from './units'

export const ZFS_RESERVE_DIVISOR = 32
export const SHARE_STEPS = 512

const RECORD_SECTORS = 32
const DRIVE_ALIGNMENT = 256 * KIB
const LABEL_BYTES = 4.5 * MIB
const METASLABS_PER_GROUP = 200
const METASLAB_RANGE = { min: 512 * MIB, max: 16 * GIB }
const MOST_METASLABS = 2 ** 17
const RESERVE_CAP = 128 * GIB

export interface OpenZfsPool {
  /** The share of raw space that holds data once parity and padding are taken. */
  dataShare: number
  reportedBytes: number
}

export function estimateZfsBytes(usableBytes: number): number {
  return usableBytes * (1 - 1 / ZFS_RESERVE_DIVISOR)
}

/** USED + AVAIL in `zfs list` for a new OpenZFS 2.3 pool with 4 KiB sectors. */
export function modelOpenZfsPool(geometry: Geometry, driveBytes: number): OpenZfsPool {
  const { groups, width } = geometry
  const dataShare = recordDataShare(geometry)
  const groupBytes = width * (driveBytes - (driveBytes % DRIVE_ALIGNMENT) - LABEL_BYTES)
  const metaslab = metaslabBytes(groupBytes)

  // Each group gives one metaslab to the log, which counts toward half the reserve at most.
  const logBytes = groups * metaslab * dataShare
  const poolBytes = (Math.floor(groupBytes / metaslab) - 1) * logBytes
  const fullReserve = Math.min(poolBytes / ZFS_RESERVE_DIVISOR, RESERVE_CAP)
  const reserveBytes = fullReserve - Math.min(logBytes, fullReserve / 2)

  return { dataShare, reportedBytes: poolBytes - reserveBytes }
}

export function adviseOnRaidzWidth(width: number): WideRaidzWarning[] {
  return width > WIDEST_ADVISED_GROUP ? [{ code: 'WIDE_RAIDZ', width }] : []
}

/** ZFS prices all free space at what one 128 KiB record costs. */
function recordDataShare({ width, tolerance: parity }: Geometry): number {
  const sectors = RECORD_SECTORS + parity * Math.ceil(RECORD_SECTORS / (width - parity))
  const paddedSectors = Math.ceil(sectors / (parity + 1)) * (parity + 1)
  return Math.floor((RECORD_SECTORS * SHARE_STEPS) / paddedSectors) / SHARE_STEPS
}

function metaslabBytes(groupBytes: number): number {
  const usual = clamp(powerOfTwoAbove(groupBytes / METASLABS_PER_GROUP), METASLAB_RANGE)
  const tooMany = Math.floor(groupBytes / usual) > MOST_METASLABS
  return tooMany ? powerOfTwoAbove(groupBytes / MOST_METASLABS) : usual
}

function powerOfTwoAbove(value: number): number {
  return 2 ** Math.floor(value).toString(2).length
}
