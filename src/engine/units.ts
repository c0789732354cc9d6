export const KIB = 2 ** 10
export const MIB = 2 ** 20
export const GIB = 2 ** 30
const TIB = 2 ** 40

export const BYTES_PER_GB = 1e9

/** Sums are done in whole GB, so that 3 × 0.1 TB is 0.3 TB and ties are ties. */
export function toGB(sizeTB: number): number {
  return Math.round(sizeTB * 1000)
}

export function toTB(sizeGB: number): number {
  return sizeGB / 1000
}

export function toRoundedTiB(bytes: number): number {
  return Math.round((bytes / TIB) * 100) / 100
}
