import { describeCapacity, invalidResult } from '../result'
import type { ClassicConfig, ClassicResult, Geometry, Segment } from '../types'
import { toGB, toTB } from '../units'
import { adviseOnRaidzWidth } from '../zfs'
import { explainInvalid } from './errors'
import { geometryOf } from './geometry'
import { LEVEL_RULES } from './levels'
import { adviseOnRebuild } from './rebuildRisk'

export function calculateClassic(config: ClassicConfig): ClassicResult {
  const geometry = geometryOf(config)
  if (!geometry) return invalidResult(explainInvalid(config))

  const { groups, width, tolerance } = geometry
  const { raidz } = LEVEL_RULES[config.level]
  const driveGB = toGB(config.driveSizeTB)
  const usableGB = groups * (width - tolerance) * driveGB

  return {
    ...describeCapacity(usableGB, groups * width * driveGB, raidz ? { geometry, driveGB } : null),
    failuresMin: tolerance,
    failuresMax: groups * tolerance,
    unusedTB: 0,
    segments: assignRoles(config, geometry),
    warnings: [...adviseOnRebuild(config, geometry), ...(raidz ? adviseOnRaidzWidth(width) : [])],
    valid: true,
    error: null,
  }
}

/** Real parity rotates over a group; it is drawn on the group's last drives. */
function assignRoles(config: ClassicConfig, { width, tolerance }: Geometry): Segment[][] {
  const { redundancy } = LEVEL_RULES[config.level]
  const sizeTB = toTB(toGB(config.driveSizeTB))
  const drives: Segment[][] = []
  for (let drive = 0; drive < config.driveCount; drive++) {
    drives.push([{ role: drive % width < width - tolerance ? 'data' : redundancy, sizeTB }])
  }
  return drives
}
