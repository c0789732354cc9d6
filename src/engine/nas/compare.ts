import { SYSTEMS } from '../types'
import type { NasConfig, NasResult, System } from '../types'
import { toGB, toTB } from '../units'
import { calculateNas } from './calculate'
import { realLimitOf } from './realLimits'

export interface Comparison {
  system: System
  result: NasResult
}

export interface Difference {
  usableTB: number
  /** The same on the real product. */
  realTB: number
  unusedTB: number
  failures: number
}

/** Most usable space first, then most failures tolerated. Invalid results hold 0, so come last. */
export function compareSystems(config: NasConfig): Comparison[] {
  return SYSTEMS.map((system) => ({ system, result: calculateNas({ ...config, system }) })).sort(
    (a, b) => b.result.usableTB - a.result.usableTB || b.result.failuresMin - a.result.failuresMin,
  )
}

export function differenceFrom(saved: NasConfig, config: NasConfig): Difference | null {
  const [baseline, result] = [saved, config].map(calculateNas)
  if (!result.valid) return null
  return {
    usableTB: subtractTB(result.usableTB, baseline.usableTB),
    realTB: subtractTB(
      (realLimitOf(config) ?? result).usableTB,
      (realLimitOf(saved) ?? baseline).usableTB,
    ),
    unusedTB: subtractTB(result.unusedTB, baseline.unusedTB),
    failures: result.failuresMin - baseline.failuresMin,
  }
}

/** Exact to half a GB, which is what Btrfs leaves of an odd total. */
function subtractTB(a: number, b: number): number {
  return toTB(toGB(2 * (a - b))) / 2
}
