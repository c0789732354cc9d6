import { PRESET_SIZES_TB } from '../limits'
import type { NasConfig, Upgrade } from '../types'
import { toGB, toTB } from '../units'
import { sizesLargestFirst, withBaySize } from './bays'
import { findNasError } from './errors'
import { realUsableGBOf } from './realLimits'
import { bestPurchase, findBiggestUpgrade, LARGEST_PRESET_TB } from './upgrade'

/** Its gain is the real product's. */
export interface Purchase extends Upgrade {
  /** The real product's space, where the formula tells another story. */
  real?: { beforeTB: number; afterTB: number }
  /** The smallest drive that gains as much there, if it is smaller. */
  enoughTB?: number
}

export type UpgradeAdvice = Purchase | { drivesToReplace: number }

/** The biggest upgrade as the real product has it. Null where no preset can add space. */
export function adviseOnUpgrade(config: NasConfig): UpgradeAdvice | null {
  if (findNasError(config)) return null
  const realGB = (bays: NasConfig['bays']): number =>
    realUsableGBOf(config, sizesLargestFirst(bays))
  const realGBAfter = ({ bayIndex, newSizeTB }: Upgrade): number =>
    realGB(withBaySize(config.bays, bayIndex, newSizeTB))
  const beforeGB = realGB(config.bays)

  const biggest = findBiggestUpgrade(config)
  const offer =
    biggest && realGBAfter(biggest) > beforeGB ? biggest : bestPurchase(config, realUsableGBOf)
  if (!offer) return countDrivesToReplace(config, beforeGB)

  const afterGB = realGBAfter(offer)
  const gainTB = toTB(afterGB - beforeGB)
  const enoughTB = PRESET_SIZES_TB.find(
    (newSizeTB) => newSizeTB < offer.newSizeTB && realGBAfter({ ...offer, newSizeTB }) === afterGB,
  )
  if (offer === biggest && gainTB === biggest.gainTB && !enoughTB) return offer
  return { ...offer, gainTB, enoughTB, real: { beforeTB: toTB(beforeGB), afterTB: toTB(afterGB) } }
}

/** Replaces the smallest drive with the largest preset until the space grows. */
function countDrivesToReplace(config: NasConfig, beforeGB: number): UpgradeAdvice | null {
  const sizesGB = sizesLargestFirst(config.bays)
  const largestGB = toGB(LARGEST_PRESET_TB)
  for (let drivesToReplace = 1; sizesGB[sizesGB.length - 1] < largestGB; drivesToReplace++) {
    sizesGB[sizesGB.length - 1] = largestGB
    sizesGB.sort((a, b) => b - a)
    if (realUsableGBOf(config, sizesGB) > beforeGB) return { drivesToReplace }
  }
  return null
}
