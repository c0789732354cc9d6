import type { Geometry, Result } from './types'
import { BYTES_PER_GB, toRoundedTiB, toTB } from './units'
import { estimateZfsBytes, modelOpenZfsPool } from './zfs'

type Capacity = Pick<
  Result,
  'usableTB' | 'rawTB' | 'efficiency' | 'reportedTiB' | 'zfsEstimateTiB' | 'openZfsTiB'
>

interface Raidz {
  geometry: Geometry
  driveGB: number
}

export function describeCapacity(usableGB: number, rawGB: number, raidz: Raidz | null): Capacity {
  const usableBytes = usableGB * BYTES_PER_GB
  const pool = raidz && modelOpenZfsPool(raidz.geometry, raidz.driveGB * BYTES_PER_GB)
  return {
    usableTB: toTB(usableGB),
    rawTB: toTB(rawGB),
    efficiency: usableGB / rawGB,
    reportedTiB: toRoundedTiB(usableBytes),
    zfsEstimateTiB: pool && toRoundedTiB(estimateZfsBytes(usableBytes)),
    openZfsTiB: pool && toRoundedTiB(pool.reportedBytes),
  }
}

export function invalidResult<E>(error: E): Result<never, E> {
  return {
    usableTB: 0,
    rawTB: 0,
    efficiency: 0,
    reportedTiB: 0,
    zfsEstimateTiB: null,
    openZfsTiB: null,
    failuresMin: 0,
    failuresMax: 0,
    unusedTB: 0,
    segments: [],
    warnings: [],
    valid: false,
    error,
  }
}
