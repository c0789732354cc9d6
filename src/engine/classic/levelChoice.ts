import type { ClassicConfig, Level, Split } from '../types'
import { fewestNarrowGroups, geometryOf, withLevel } from './geometry'
import { hasGroups } from './levels'

/** What picking a level makes of the same drives. */
export function setupAtLevel(config: ClassicConfig, level: Level): ClassicConfig {
  const groupCount = groupsOnArrival({ ...config, chosenSplit: splitOnLeaving(config) }, level)
  return { ...config, level, groupCount }
}

/** The `chosenSplit` once a setup's level is left: its own split, if that would not come back. */
export function splitOnLeaving(config: ClassicConfig): Split | undefined {
  const { level, driveCount, groupCount, chosenSplit } = config
  const wouldBeLost =
    hasGroups(level) && geometryOf(config) && groupsOnArrival(config, level) !== groupCount
  return wouldBeLost ? { driveCount, groupCount } : chosenSplit
}

function groupsOnArrival(config: ClassicConfig, level: Level): number {
  const { driveCount, chosenSplit } = config
  const groupCount =
    chosenSplit?.driveCount === driveCount
      ? chosenSplit.groupCount
      : (fewestNarrowGroups(level, driveCount) ?? 1)
  return withLevel({ ...config, groupCount }, level).groupCount
}
