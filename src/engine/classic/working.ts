import type { ClassicConfig, ClassicResult, Geometry } from '../types'
import { BYTES_PER_GB, GIB, toGB, toRoundedTiB, toTB } from '../units'
import { modelOpenZfsPool } from '../zfs'
import { LEVEL_RULES } from './levels'

/** The figures that lie between a result's raw space and what it reports. */
export interface Working {
  redundantDrives: number
  redundantTB: number
  raidz: { dataShare: number; paddedTiB: number; reserveGiB: number } | null
}

export function workingOf(
  config: ClassicConfig,
  geometry: Geometry,
  result: ClassicResult,
): Working {
  const rawGB = toGB(result.rawTB)
  const pool = LEVEL_RULES[config.level].raidz
    ? modelOpenZfsPool(geometry, toGB(config.driveSizeTB) * BYTES_PER_GB)
    : null

  return {
    redundantDrives: result.segments.filter(([{ role }]) => role !== 'data').length,
    redundantTB: toTB(rawGB - toGB(result.usableTB)),
    raidz: pool && {
      dataShare: pool.dataShare,
      paddedTiB: toRoundedTiB(rawGB * BYTES_PER_GB * pool.dataShare),
      reserveGiB: Math.round(pool.reserveBytes / GIB),
    },
  }
}
