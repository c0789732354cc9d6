import type { SnapraidParityWarning } from '../types'

/** The most data drives advised for 1, 2, 3 and 4 parity drives. */
const MOST_DATA_DRIVES = [4, 14, 21, 28]

export function adviseOnSnapraidParity(
  dataDrives: number,
  parity: number,
): SnapraidParityWarning[] {
  const recommended = 1 + MOST_DATA_DRIVES.filter((most) => dataDrives > most).length
  return parity < recommended ? [{ code: 'SNAPRAID_PARITY', dataDrives, recommended }] : []
}
