import { PRESET_SIZES_TB } from '../limits'
import type { Bay, NasConfig, Upgrade } from '../types'
import { toGB, toTB } from '../units'
import { sizesLargestFirst } from './bays'
import { findNasError } from './errors'
import { usableGBOf } from './systems'

export const LARGEST_PRESET_TB = Math.max(...PRESET_SIZES_TB)

/** The one purchase that gains most; on a tie the smaller drive, then the lowest bay. */
export function findBiggestUpgrade(config: NasConfig): Upgrade | null {
  return findNasError(config) ? null : bestPurchase(config, usableGBOf)
}

/** The same search by any measure of space that a larger drive never lowers. */
export function bestPurchase(config: NasConfig, spaceOf: typeof usableGBOf): Upgrade | null {
  const sizesGB = sizesLargestFirst(config.bays)
  const usableGB = spaceOf(config, sizesGB)
  const gainGB = (bay: Bay, newSizeTB: number): number =>
    newSizeTB > (bay.sizeTB ?? 0)
      ? spaceOf(config, swapDrive(sizesGB, bay.sizeTB, newSizeTB)) - usableGB
      : 0

  // A larger drive never gains less, so the largest preset shows the most that a bay can gain.
  const bays = firstBayOfEachSize(config.bays)
  const gains = bays.map((bay) => gainGB(bay, LARGEST_PRESET_TB))
  const bestGain = Math.max(...gains)
  if (bestGain <= 0) return null

  const bestBays = bays.filter((_, position) => gains[position] === bestGain)
  for (const newSizeTB of PRESET_SIZES_TB) {
    const bay = bestBays.find((candidate) => gainGB(candidate, newSizeTB) === bestGain)
    if (bay) return { bayIndex: bay.index, newSizeTB, gainTB: toTB(bestGain) }
  }
  return null
}

function firstBayOfEachSize(bays: Bay[]): Bay[] {
  const sizes = bays.map((bay) => bay.sizeTB)
  return bays.filter((bay, position) => sizes.indexOf(bay.sizeTB) === position)
}

/** Keeps the sizes sorted, largest first. */
function swapDrive(sizesGB: number[], oldSizeTB: number | null, newSizeTB: number): number[] {
  const swapped = sizesGB.slice()
  if (oldSizeTB !== null) swapped.splice(swapped.indexOf(toGB(oldSizeTB)), 1)
  const newSizeGB = toGB(newSizeTB)
  const rank = swapped.findIndex((sizeGB) => sizeGB < newSizeGB)
  swapped.splice(rank < 0 ? swapped.length : rank, 0, newSizeGB)
  return swapped
}
