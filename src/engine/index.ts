export * from './types'
export * from './limits'
export { toGB, toTB } from './units'
export { ZFS_RESERVE_DIVISOR } from './zfs'

export { calculateClassic } from './classic/calculate'
export { nearestValid } from './classic/errors'
export {
  assessFailures,
  keepsOtherDrives,
  survivalOdds,
  type FailureOutcome,
} from './classic/failures'
export { geometryOf, groupCountRange, validGroupCounts, withLevel } from './classic/geometry'
export { setupAtLevel, splitOnLeaving } from './classic/levelChoice'
export {
  canRebuild,
  hasGroups,
  LEVEL_RATINGS,
  LEVEL_RULES,
  sparesOf,
  TOP_RATING,
} from './classic/levels'
export { REBUILD_MB_PER_SECOND, rebuildOf, speedOf } from './classic/speed'
export {
  FREE_SHARE,
  keepsGroupsNarrow,
  largestTarget,
  shownSpace,
  sizeToTarget,
  withHeadroom,
} from './classic/target'
export { workingOf, type Drives, type ZfsWorking } from './classic/working'

export {
  baysOf,
  countBySize,
  drivesBeyond,
  drivesIn,
  mostCommonSize,
  withBayCount,
  withBaySize,
  type Fill,
} from './nas/bays'
export { calculateNas } from './nas/calculate'
export { compareSystems, differenceFrom, type Difference } from './nas/compare'
export { realLimitOf, type RealLimit } from './nas/realLimits'
export { parityOf, SYSTEM_RULES } from './nas/systems'
export { findBiggestUpgrade } from './nas/upgrade'
export { adviseOnUpgrade, type Purchase } from './nas/upgradeAdvice'
