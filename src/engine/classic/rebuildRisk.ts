import type { ClassicConfig, Geometry, RebuildRiskWarning } from '../types'
import { toGB, toTB } from '../units'
import { canRun, withLevel } from './geometry'
import { LEVEL_RULES } from './levels'

const RISKY_DRIVE_GB = 8000

export function adviseOnRebuild(config: ClassicConfig, { width }: Geometry): RebuildRiskWarning[] {
  const saferLevel = LEVEL_RULES[config.level].safer
  const driveGB = toGB(config.driveSizeTB)
  if (!saferLevel || driveGB < RISKY_DRIVE_GB) return []

  let saferDriveCount = config.driveCount
  while (!canRun(saferLevel, saferDriveCount)) saferDriveCount++

  const readTB = toTB((width - 1) * driveGB)
  const warning: RebuildRiskWarning = { code: 'REBUILD_RISK', readTB, saferLevel, saferDriveCount }
  if (saferDriveCount === config.driveCount) warning.fixAction = withLevel(config, saferLevel)
  return [warning]
}
