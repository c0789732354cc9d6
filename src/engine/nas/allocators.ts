import type { Role } from '../types'

/** Gives `heightGB` of each drive ranked `from` up to, but not including, `to` a role. */
export type Place = (role: Role, heightGB: number, from: number, to: number) => void

/** Shares out drives, largest first. Whatever it does not place is unused. */
export type Allocator = (sizesGB: number[], tolerance: number, place: Place) => void

/** SHR: a layer for each step in size, on all the drives that reach it. */
export const inLayers: Allocator = (sizesGB, tolerance, place) => {
  for (let width = sizesGB.length; width > tolerance; width--) {
    const heightGB = sizesGB[width - 1] - (sizesGB[width] ?? 0)
    place(width === 2 ? 'mirror' : 'parity', heightGB, 0, tolerance)
    place('data', heightGB, tolerance, width)
  }
}

/** RAID and RAID-Z: every drive counts as the smallest. */
export function cutToSmallest(redundancy: Role): Allocator {
  return (sizesGB, tolerance, place) => {
    const smallestGB = sizesGB[sizesGB.length - 1]
    place(redundancy, smallestGB, 0, tolerance)
    place('data', smallestGB, tolerance, sizesGB.length)
  }
}

/** Unraid and SnapRAID: the largest drives are parity in full. */
export const withParityDrives: Allocator = (sizesGB, tolerance, place) => {
  for (let rank = 0; rank < sizesGB.length; rank++) {
    place(rank < tolerance ? 'parity' : 'data', sizesGB[rank], rank, rank + 1)
  }
}

/** Btrfs: two copies on two drives, so no drive can hold more than all the others. */
export const inTwoCopies: Allocator = (sizesGB, _tolerance, place) => {
  const totalGB = sizesGB.reduce((sum, sizeGB) => sum + sizeGB, 0)
  for (let rank = 0; rank < sizesGB.length; rank++) {
    const halfGB = Math.min(sizesGB[rank], totalGB - sizesGB[rank]) / 2
    place('data', halfGB, rank, rank + 1)
    place('mirror', halfGB, rank, rank + 1)
  }
}
