import { countsIn, DRIVE_RANGE, WIDEST_ADVISED_GROUP } from '../limits'
import type { ClassicConfig, Geometry, Level, Split, Target } from '../types'
import { BYTES_PER_GB, toGB, toRoundedTiB, toTB } from '../units'
import { modelOpenZfsPool } from '../zfs'
import { dataDrivesOf, geometryOf, validGroupCounts } from './geometry'
import { LEVEL_RULES } from './levels'

/** The share of an array that headroom keeps free. */
export const FREE_SHARE = 0.2

interface Candidate extends Split {
  geometry: Geometry
}

/** For each size that is worth buying, the setup with the fewest drives that meets the target. */
export function sizeToTarget(
  config: ClassicConfig,
  target: Target,
  sizesTB: number[],
): ClassicConfig[] {
  const splits = advisedSplits(config)
  const setups: ClassicConfig[] = []
  let fewestSoFar = Infinity

  for (const driveSizeTB of [...new Set(sizesTB)].sort((a, b) => a - b)) {
    const split = leanestSplit(config.level, splits, toGB(driveSizeTB), target)
    if (!split) continue
    const { driveCount, groupCount } = split
    if (driveCount < fewestSoFar || driveSizeTB === config.driveSizeTB) {
      setups.push({ ...config, driveSizeTB, driveCount, groupCount })
    }
    fewestSoFar = Math.min(fewestSoFar, driveCount)
  }
  return setups.sort((a, b) => a.driveCount - b.driveCount || a.driveSizeTB - b.driveSizeTB)
}

/** The largest target that `sizeToTarget` can meet with drives of one size. */
export function largestTarget(config: ClassicConfig, unit: Target['unit'], sizeTB: number): number {
  const spaces = advisedSplits(config).map(({ geometry }) =>
    shownSpace(config.level, geometry, toGB(sizeTB), unit),
  )
  return Math.max(...spaces)
}

/** The target that leaves `FREE_SHARE` free once the amount is stored. */
export function withHeadroom({ amount, unit }: Target): Target {
  // Rounded, so that a space that meets it exactly is not short by a binary fraction.
  return { amount: Number((amount / (1 - FREE_SHARE)).toFixed(8)), unit }
}

/** Whether a target is met only by groups of the advised width. RAID 50's never exceed it. */
export function keepsGroupsNarrow(level: Level): boolean {
  return LEVEL_RULES[level].raidz || level === 'RAID5'
}

/** Fewest drives first, then fewest groups. */
function advisedSplits(config: ClassicConfig): Candidate[] {
  const widest = keepsGroupsNarrow(config.level) ? WIDEST_ADVISED_GROUP : DRIVE_RANGE.max
  return countsIn(DRIVE_RANGE).flatMap((driveCount) =>
    validGroupCounts(config.level, driveCount).flatMap((groupCount) => {
      const geometry = geometryOf({ ...config, driveCount, groupCount })
      return geometry && geometry.width <= widest ? { driveCount, groupCount, geometry } : []
    }),
  )
}

/** Of the splits with the fewest drives that meet the target, the one with the most space. */
function leanestSplit(
  level: Level,
  splits: Candidate[],
  driveGB: number,
  target: Target,
): Split | null {
  let best: Split | null = null
  let bestSpace = 0
  for (const split of splits) {
    if (best && split.driveCount > best.driveCount) break
    const space = shownSpace(level, split.geometry, driveGB, target.unit)
    if (space >= target.amount && space > bestSpace) [best, bestSpace] = [split, space]
  }
  return best
}

/** The space that the system will show, which for RAID-Z is the OpenZFS figure. */
export function shownSpace(
  level: Level,
  geometry: Geometry,
  driveGB: number,
  unit: Target['unit'],
): number {
  const bytes = LEVEL_RULES[level].raidz
    ? modelOpenZfsPool(geometry, driveGB * BYTES_PER_GB).reportedBytes
    : dataDrivesOf(geometry) * driveGB * BYTES_PER_GB
  return unit === 'TB' ? toTB(Math.round(bytes / BYTES_PER_GB)) : toRoundedTiB(bytes)
}
