import type { ClassicConfig, ClassicWarning, Geometry, RebuildWarning } from '../types'
import { toGB } from '../units'
import { adviseOnRaidzWidth } from '../zfs'
import { canRun, fewestNarrowGroups, withLevel } from './geometry'
import { LEVEL_RULES } from './levels'
import { rebuildReadTB } from './speed'

const RISKY_DRIVE_GB = 8000
/** What RAID 5 on four drives of that size reads. */
const LARGE_REBUILD_TB = 24

export function cautionsOf(config: ClassicConfig, geometry: Geometry): ClassicWarning[] {
  return [...adviseOnRebuild(config, geometry), ...adviseOnWidth(config, geometry)]
}

function adviseOnRebuild(config: ClassicConfig, geometry: Geometry): RebuildWarning[] {
  const saferLevel = LEVEL_RULES[config.level].safer
  const largeDrives = toGB(config.driveSizeTB) >= RISKY_DRIVE_GB
  const readTB = rebuildReadTB(config, geometry)
  if (!saferLevel || (!largeDrives && readTB < LARGE_REBUILD_TB)) return []

  let saferDriveCount = config.driveCount
  while (!canRun(saferLevel, saferDriveCount)) saferDriveCount++

  const code = largeDrives ? 'REBUILD_RISK' : 'LARGE_REBUILD'
  const warning: RebuildWarning = { code, readTB, saferLevel, saferDriveCount }
  if (saferDriveCount === config.driveCount) warning.fixAction = withLevel(config, saferLevel)
  return [warning]
}

function adviseOnWidth(config: ClassicConfig, { width }: Geometry): ClassicWarning[] {
  if (!LEVEL_RULES[config.level].raidz) return []
  return adviseOnRaidzWidth(width).map((warning) => {
    const groupCount = fewestNarrowGroups(config.level, config.driveCount)
    return groupCount ? { ...warning, fixAction: { ...config, groupCount } } : warning
  })
}
