import type { ClassicConfig, RebuildRiskWarning } from '../types'
import { toGB } from '../units'
import { canRun, withLevel } from './geometry'
import { LEVEL_RULES } from './levels'

const RISKY_DRIVE_GB = 8000

export function adviseOnRebuild(config: ClassicConfig): RebuildRiskWarning[] {
  const saferLevel = LEVEL_RULES[config.level].safer
  if (!saferLevel || toGB(config.driveSizeTB) < RISKY_DRIVE_GB) return []

  let saferDriveCount = config.driveCount
  while (!canRun(saferLevel, saferDriveCount)) saferDriveCount++

  const warning: RebuildRiskWarning = { code: 'REBUILD_RISK', saferLevel, saferDriveCount }
  if (saferDriveCount === config.driveCount) warning.fixAction = withLevel(config, saferLevel)
  return [warning]
}
