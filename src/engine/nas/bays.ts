import type { Bay, Drive } from '../types'
import { toGB } from '../units'

const FIRST_DRIVE_TB = 4

export function baysOf(sizesTB: (number | null)[]): Bay[] {
  return sizesTB.map((sizeTB, index) => ({ index, sizeTB }))
}

export function drivesIn(bays: Bay[]): Drive[] {
  return bays.filter((bay): bay is Drive => bay.sizeTB !== null)
}

/** In GB. */
export function sizesLargestFirst(bays: Bay[]): number[] {
  return drivesIn(bays)
    .map((drive) => toGB(drive.sizeTB))
    .sort((a, b) => b - a)
}

/** Which bays take a size: the one named, the empty ones too, or all. */
export type Fill = 'one' | 'empty' | 'all'

export function withBaySize(
  bays: Bay[],
  index: number,
  sizeTB: number | null,
  fill: Fill = 'one',
): Bay[] {
  const takesIt = (bay: Bay): boolean =>
    bay.index === index || fill === 'all' || (fill === 'empty' && bay.sizeTB === null)
  return bays.map((bay) => (takesIt(bay) && bay.sizeTB !== sizeTB ? { ...bay, sizeTB } : bay))
}

/** New bays are empty. Empty bays go first, from the end; then the last drives. */
export function withBayCount(bays: Bay[], count: number): Bay[] {
  const sizes = bays.map((bay) => bay.sizeTB)
  while (sizes.length < count) sizes.push(null)
  while (sizes.length > count) sizes.splice(sizes.lastIndexOf(null), 1)
  return baysOf(sizes)
}

/** The drives that `withBayCount` would drop. */
export function drivesBeyond(bays: Bay[], count: number): Drive[] {
  return drivesIn(bays).slice(count)
}

/** Fills the lowest empty bays with the most common size, adding bays if it must. */
export function withAtLeastDrives(bays: Bay[], count: number): Bay[] {
  const drives = drivesIn(bays)
  const sizeTB = mostCommonSize(drives)
  let missing = count - drives.length
  return withBayCount(bays, Math.max(bays.length, count)).map((bay) =>
    bay.sizeTB === null && missing-- > 0 ? { ...bay, sizeTB } : bay,
  )
}

/** Each size with its number of drives: the most common first, and on a tie the larger. */
export function countBySize(drives: Drive[]): [sizeTB: number, count: number][] {
  const counts = new Map<number, number>()
  for (const { sizeTB } of drives) counts.set(sizeTB, (counts.get(sizeTB) ?? 0) + 1)
  return [...counts].sort((a, b) => b[1] - a[1] || b[0] - a[0])
}

export function mostCommonSize(drives: Drive[]): number {
  return countBySize(drives)[0]?.[0] ?? FIRST_DRIVE_TB
}
