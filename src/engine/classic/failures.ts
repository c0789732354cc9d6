import { countsIn } from '../limits'
import type { ClassicConfig, Geometry } from '../types'

export interface FailureOutcome {
  groups: number
  /** Groups, counted from 0, that have lost more drives than they survive. */
  lostGroups: number[]
  failures: number
  remainingDrives: number
  /** How many of the remaining drives would lose the array by failing next. */
  fatalDrives: number
}

export interface SurvivalOdds {
  failures: number
  survived: number
  combinations: number
}

/** `failedDrives` are counted from 0 across groups. */
export function assessFailures(geometry: Geometry, failedDrives: number[]): FailureOutcome {
  const { groups, width, tolerance } = geometry
  const lostGroups: number[] = []
  let fatalDrives = 0
  for (let group = 0; group < groups; group++) {
    const failed = failedDrives.filter((drive) => Math.floor(drive / width) === group).length
    if (failed > tolerance) lostGroups.push(group)
    if (failed === tolerance) fatalDrives += width - failed
  }
  const failures = failedDrives.length
  return { groups, lostGroups, failures, fatalDrives, remainingDrives: groups * width - failures }
}

/** Nothing is striped in a JBOD, so the drives that are left may keep their data. */
export function keepsOtherDrives({ level, driveCount }: ClassicConfig, failures: number): boolean {
  return level === 'JBOD' && failures < driveCount
}

/** Exact counts, from the most failures always survived to the most ever survived. */
export function survivalOdds({ groups, width, tolerance }: Geometry): SurvivalOdds[] {
  // Entry k counts the ways to fail k drives and survive. Joining groups convolves their counts.
  const oneGroup = countsIn({ min: 0, max: tolerance }).map((failed) => choose(width, failed))
  let ways = [1]
  for (let group = 0; group < groups; group++) ways = convolve(ways, oneGroup)

  return ways
    .map((survived, failures) => ({
      failures,
      survived,
      combinations: choose(groups * width, failures),
    }))
    .slice(tolerance)
}

function convolve(a: number[], b: number[]): number[] {
  const sums = new Array<number>(a.length + b.length - 1).fill(0)
  for (let i = 0; i < a.length; i++) {
    for (let j = 0; j < b.length; j++) sums[i + j] += a[i] * b[j]
  }
  return sums
}

function choose(total: number, picked: number): number {
  let ways = 1
  for (let step = 1; step <= picked; step++) ways = (ways * (total - picked + step)) / step
  return ways
}
