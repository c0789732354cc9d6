import { DRIVE_RANGE } from '../limits'
import type { ClassicConfig, ClassicError, Geometry, Level } from '../types'
import { canRun, geometryOf, withLevel } from './geometry'
import { LEVEL_RULES } from './levels'

/** Why an invalid setup cannot run, with a fix that answers that reason. */
export function explainInvalid(config: ClassicConfig): ClassicError {
  const { level, driveCount, groupCount } = config
  const { grouping, minGroups, minWidth } = LEVEL_RULES[level]
  const divides = driveCount % groupCount === 0

  const drivesForGroups = groupCount * minWidth
  const canFillGroups = groupCount >= minGroups && drivesForGroups <= DRIVE_RANGE.max
  if (grouping === 'chosen' && divides && canFillGroups) {
    const fix = { ...config, driveCount: drivesForGroups }
    return groupCount === minGroups
      ? { code: 'TOO_FEW_DRIVES', limit: drivesForGroups, fix }
      : { code: 'GROUPS_TOO_SMALL', limit: minWidth, fix }
  }

  if (canRun(level, driveCount)) {
    const fix = withLevel(config, level)
    if (groupCount < minGroups) return { code: 'TOO_FEW_GROUPS', limit: minGroups, fix }
    return { code: divides ? 'GROUPS_TOO_SMALL' : 'UNEVEN_GROUPS', limit: minWidth, fix }
  }

  const fix = withLevel({ ...config, driveCount: nearestDriveCount(level, driveCount) }, level)
  const minDrives = minGroups * minWidth
  if (driveCount < minDrives) return { code: 'TOO_FEW_DRIVES', limit: minDrives, fix }
  return { code: grouping === 'pairs' ? 'ODD_DRIVES' : 'NO_EVEN_SPLIT', limit: minWidth, fix }
}

/** On a tie, more drives. Every level runs on 24, so the search ends by then. */
function nearestDriveCount(level: Level, driveCount: number): number {
  for (let distance = 1; ; distance++) {
    if (canRun(level, driveCount + distance)) return driveCount + distance
    if (canRun(level, driveCount - distance)) return driveCount - distance
  }
}

/** The setup itself if it is valid, and else what its fix would make of it. */
export function nearestValid(config: ClassicConfig): { config: ClassicConfig; geometry: Geometry } {
  const geometry = geometryOf(config)
  return geometry ? { config, geometry } : nearestValid(explainInvalid(config).fix)
}
