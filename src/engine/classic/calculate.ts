import { describeCapacity, invalidResult } from '../result'
import type { ClassicConfig, ClassicResult, Geometry, Segment } from '../types'
import { toGB, toTB } from '../units'
import { cautionsOf } from './cautions'
import { explainInvalid } from './errors'
import { dataDrivesOf, geometryOf } from './geometry'
import { LEVEL_RULES, sparesOf } from './levels'

export function calculateClassic(config: ClassicConfig): ClassicResult {
  const geometry = geometryOf(config)
  if (!geometry) return invalidResult(explainInvalid(config))

  const { groups, width, tolerance } = geometry
  const { raidz } = LEVEL_RULES[config.level]
  const driveGB = toGB(config.driveSizeTB)
  const usableGB = dataDrivesOf(geometry) * driveGB
  const spareGB = sparesOf(config) * driveGB
  const rawGB = groups * width * driveGB + spareGB

  return {
    ...describeCapacity(usableGB, rawGB, raidz ? { geometry, driveGB } : null),
    failuresMin: tolerance,
    failuresMax: groups * tolerance,
    unusedTB: toTB(spareGB),
    segments: assignRoles(config, geometry),
    warnings: cautionsOf(config, geometry),
    valid: true,
    error: null,
  }
}

/** Real parity rotates over a group; it is drawn on the group's last drives. Spares come last. */
function assignRoles(config: ClassicConfig, { width, tolerance }: Geometry): Segment[][] {
  const { redundancy } = LEVEL_RULES[config.level]
  const sizeTB = toTB(toGB(config.driveSizeTB))
  const drives: Segment[][] = []
  for (let drive = 0; drive < config.driveCount; drive++) {
    drives.push([{ role: drive % width < width - tolerance ? 'data' : redundancy, sizeTB }])
  }
  for (let spare = 0; spare < sparesOf(config); spare++) drives.push([{ role: 'unused', sizeTB }])
  return drives
}
