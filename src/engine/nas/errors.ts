import type { NasConfig, NasError } from '../types'
import { drivesIn, withAtLeastDrives, withBayCount } from './bays'
import { minDrivesOf, SYSTEM_RULES } from './systems'

export function findNasError(config: NasConfig): NasError | null {
  const { maxBays } = SYSTEM_RULES[config.system]
  const minDrives = minDrivesOf(config)
  const tooManyBays = config.bays.length > maxBays
  if (!tooManyBays && drivesIn(config.bays).length >= minDrives) return null

  const bays = tooManyBays ? withBayCount(config.bays, maxBays) : config.bays
  const fix = { ...config, bays: withAtLeastDrives(bays, minDrives) }
  return tooManyBays
    ? { code: 'TOO_MANY_BAYS', limit: maxBays, fix }
    : { code: 'TOO_FEW_DRIVES', limit: minDrives, fix }
}
