import { describeCapacity, invalidResult } from '../result'
import { ROLES } from '../types'
import type { NasConfig, NasResult, NasWarning, Role, Segment } from '../types'
import { toGB, toTB } from '../units'
import { adviseOnRaidzWidth } from '../zfs'
import { drivesIn } from './bays'
import { findNasError } from './errors'
import { adviseOnSnapraidParity } from './snapraid'
import { SYSTEM_RULES, toleranceOf } from './systems'

/** GB of one drive in each role. */
type Shares = Record<Role, number>

export function calculateNas(config: NasConfig): NasResult {
  const error = findNasError(config)
  if (error) return invalidResult(error)

  const sizesGB = drivesIn(config.bays).map((drive) => toGB(drive.sizeTB))
  const width = sizesGB.length
  const tolerance = toleranceOf(config, width)
  const drives = shareOut(config, sizesGB, tolerance)
  const totalGB = (role: Role): number => drives.reduce((sum, shares) => sum + shares[role], 0)
  const rawGB = sizesGB.reduce((sum, sizeGB) => sum + sizeGB, 0)
  const raidz = SYSTEM_RULES[config.system].raidz
    ? { geometry: { groups: 1, width, tolerance }, driveGB: Math.min(...sizesGB) }
    : null

  return {
    ...describeCapacity(totalGB('data'), rawGB, raidz),
    failuresMin: tolerance,
    failuresMax: tolerance,
    unusedTB: toTB(totalGB('unused')),
    segments: drives.map(toSegments),
    warnings: advise(config, width, tolerance),
    valid: true,
    error: null,
  }
}

function shareOut({ system }: NasConfig, sizesGB: number[], tolerance: number): Shares[] {
  const { allocate, parityRange } = SYSTEM_RULES[system]
  const drives = sizesGB.map((unused): Shares => ({ data: 0, parity: 0, mirror: 0, unused }))

  // Among equal drives, a parity drive is the lowest bay; spread parity is drawn on the last.
  const ranked = parityRange ? [...drives] : [...drives].reverse()
  ranked.sort((a, b) => b.unused - a.unused)

  const rankedGB = ranked.map((shares) => shares.unused)
  allocate(rankedGB, tolerance, (role, heightGB, from, to) => {
    for (let rank = from; rank < to; rank++) {
      ranked[rank][role] += heightGB
      ranked[rank].unused -= heightGB
    }
  })
  return drives
}

function toSegments(shares: Shares): Segment[] {
  return ROLES.filter((role) => shares[role] > 0).map((role) => ({
    role,
    sizeTB: toTB(shares[role]),
  }))
}

function advise({ system }: NasConfig, driveCount: number, parity: number): NasWarning[] {
  if (system === 'SNAPRAID') return adviseOnSnapraidParity(driveCount - parity, parity)
  return SYSTEM_RULES[system].raidz ? adviseOnRaidzWidth(driveCount) : []
}
