import { clamp, countsIn, DRIVE_RANGE, WIDEST_ADVISED_GROUP } from '../limits'
import type { ClassicConfig, Geometry, Level, Range } from '../types'
import { LEVEL_RULES } from './levels'

/** How the drives are arranged, or null when the level cannot run on them. */
export function geometryOf(config: ClassicConfig): Geometry | null {
  return arrange(config.level, config.driveCount, config.groupCount)
}

export function dataDrivesOf({ groups, width, tolerance }: Geometry): number {
  return groups * (width - tolerance)
}

/** The values that `groupCount` can take; levels that do not ask for it hold it at 1. */
export function groupCountRange(level: Level): Range {
  const { grouping, minGroups, minWidth } = LEVEL_RULES[level]
  return grouping === 'chosen'
    ? { min: minGroups, max: Math.floor(DRIVE_RANGE.max / minWidth) }
    : { min: 1, max: 1 }
}

export function validGroupCounts(level: Level, driveCount: number): number[] {
  return countsIn(groupCountRange(level)).filter((groups) => arrange(level, driveCount, groups))
}

/** The fewest groups that are no wider than advised, if the drives split that way. */
export function fewestNarrowGroups(level: Level, driveCount: number): number | undefined {
  return validGroupCounts(level, driveCount).find(
    (groups) => driveCount / groups <= WIDEST_ADVISED_GROUP,
  )
}

export function canRun(level: Level, driveCount: number): boolean {
  return validGroupCounts(level, driveCount).length > 0
}

/** The same drives under a level, in the nearest valid grouping (on a tie, fewer groups). */
export function withLevel(config: ClassicConfig, level: Level): ClassicConfig {
  const wanted = clamp(config.groupCount, groupCountRange(level))
  const distance = (groups: number): number => Math.abs(groups - wanted)
  const [groupCount = wanted] = validGroupCounts(level, config.driveCount).sort(
    (a, b) => distance(a) - distance(b) || a - b,
  )
  return { ...config, level, groupCount }
}

function arrange(level: Level, driveCount: number, groupCount: number): Geometry | null {
  const { grouping, minGroups, minWidth, tolerance } = LEVEL_RULES[level]
  const groups = grouping === 'chosen' ? groupCount : grouping === 'pairs' ? driveCount / 2 : 1
  const width = driveCount / groups
  const even = Number.isInteger(groups) && Number.isInteger(width)
  if (!even || groups < minGroups || width < minWidth) return null
  return { groups, width, tolerance: tolerance === 'allButOne' ? width - 1 : tolerance }
}
