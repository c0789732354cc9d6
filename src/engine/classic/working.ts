import type { ClassicConfig, ClassicResult } from '../types'
import { BYTES_PER_GB, GIB, toGB, toRoundedTiB, toTB } from '../units'
import { modelOpenZfsPool } from '../zfs'
import { geometryOf } from './geometry'
import { LEVEL_RULES } from './levels'

/** The figures that lie between a result's raw space and what it reports. */
export interface Working {
  dataDrives: number
  redundantDrives: number
  redundantTB: number
  raidz: { dataShare: number; paddedTiB: number; reserveGiB: number } | null
}

export function workingOf(config: ClassicConfig, result: ClassicResult): Working {
  const rawGB = toGB(result.rawTB)
  const dataDrives = result.segments.filter(([{ role }]) => role === 'data').length
  const geometry = LEVEL_RULES[config.level].raidz ? geometryOf(config) : null
  const pool = geometry && modelOpenZfsPool(geometry, toGB(config.driveSizeTB) * BYTES_PER_GB)

  return {
    dataDrives,
    redundantDrives: result.segments.length - dataDrives,
    redundantTB: toTB(rawGB - toGB(result.usableTB)),
    raidz: pool && {
      dataShare: pool.dataShare,
      paddedTiB: toRoundedTiB(rawGB * BYTES_PER_GB * pool.dataShare),
      reserveGiB: Math.round(pool.reserveBytes / GIB),
    },
  }
}
