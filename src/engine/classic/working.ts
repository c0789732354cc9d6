import type { ClassicConfig, Geometry } from '../types'
import { BYTES_PER_GB, toGB, toRoundedTiB, toTB } from '../units'
import { modelOpenZfsPool, SHARE_STEPS } from '../zfs'
import { dataDrivesOf } from './geometry'
import { LEVEL_RULES, sparesOf } from './levels'

export interface Drives {
  count: number
  totalTB: number
}

/** From the raw space of a pool's drives to what `zfs list` shows. */
export interface ZfsWorking {
  /** The share of raw space that holds data once parity and padding are taken, as ZFS counts it. */
  dataShare: { steps: number; of: number }
  paddedTiB: number
  /** The difference of two rounded figures, so that the lines add up as they are shown. */
  overheadTiB: number
  shownTiB: number
}

/** The figures that lie between a result's raw space and what it reports. */
export interface Working {
  raw: Drives
  spare: Drives
  redundant: Drives
  usable: Drives
  zfs: ZfsWorking | null
}

export function workingOf(config: ClassicConfig, geometry: Geometry): Working {
  const driveGB = toGB(config.driveSizeTB)
  const drives = (count: number): Drives => ({ count, totalTB: toTB(count * driveGB) })
  return {
    raw: drives(config.driveCount + sparesOf(config)),
    spare: drives(sparesOf(config)),
    redundant: drives(config.driveCount - dataDrivesOf(geometry)),
    usable: drives(dataDrivesOf(geometry)),
    zfs: LEVEL_RULES[config.level].raidz ? zfsWorking(geometry, driveGB * BYTES_PER_GB) : null,
  }
}

function zfsWorking(geometry: Geometry, driveBytes: number): ZfsWorking {
  const { dataShare, reportedBytes } = modelOpenZfsPool(geometry, driveBytes)
  const paddedTiB = toRoundedTiB(geometry.groups * geometry.width * driveBytes * dataShare)
  const shownTiB = toRoundedTiB(reportedBytes)
  return {
    dataShare: { steps: dataShare * SHARE_STEPS, of: SHARE_STEPS },
    paddedTiB,
    overheadTiB: Math.round((paddedTiB - shownTiB) * 100) / 100,
    shownTiB,
  }
}
