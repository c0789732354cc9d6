import type { Range } from './types'

export const PRESET_SIZES_TB = [1, 2, 3, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24, 26, 28, 30]

export const SIZE_RANGE_TB: Range = { min: 0.1, max: 100 }
export const DRIVE_RANGE: Range = { min: 1, max: 24 }
export const SPARE_RANGE: Range = { min: 0, max: 4 }
export const BAY_RANGE: Range = { min: 2, max: 30 }
export const PARITY_RANGE: Range = { min: 1, max: 6 }

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max)
}

export function countsIn({ min, max }: Range): number[] {
  const counts: number[] = []
  for (let count = min; count <= max; count++) counts.push(count)
  return counts
}
