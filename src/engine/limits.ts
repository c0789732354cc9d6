import type { Range } from './types'

export const PRESET_SIZES_TB = [1, 2, 3, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24, 26, 28, 30]

/** Server SSDs and SAS drives, as they are sold. */
export const SERVER_SIZES_TB = [
  0.3, 0.48, 0.6, 0.8, 0.9, 0.96, 1.2, 1.6, 1.8, 1.92, 2.4, 3.2, 3.84, 6.4, 7.68, 12.8, 15.36,
  30.72, 61.44,
]

export const SIZE_LISTS = { common: PRESET_SIZES_TB, server: SERVER_SIZES_TB }
export type SizeList = keyof typeof SIZE_LISTS

export const LISTED_SIZES_TB = Object.values(SIZE_LISTS).flat()

/** The list that holds a size, or the presets if neither does. */
export function sizeListOf(sizeTB: number): SizeList {
  return SERVER_SIZES_TB.includes(sizeTB) ? 'server' : 'common'
}

export const SIZE_RANGE_TB: Range = { min: 0.1, max: 100 }
/** In TB or in TiB. */
export const TARGET_RANGE: Range = { min: 0.1, max: 2400 }
export const DRIVE_RANGE: Range = { min: 1, max: 24 }
export const SPARE_RANGE: Range = { min: 0, max: 4 }
export const BAY_RANGE: Range = { min: 2, max: 30 }
export const PARITY_RANGE: Range = { min: 1, max: 6 }

export const WIDEST_ADVISED_GROUP = 12

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max)
}

export function countsIn({ min, max }: Range): number[] {
  const counts: number[] = []
  for (let count = min; count <= max; count++) counts.push(count)
  return counts
}
