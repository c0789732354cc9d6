export const LEVELS = [
  'RAID0',
  'RAID1',
  'RAID5',
  'RAID6',
  'RAID10',
  'RAID50',
  'RAID60',
  'JBOD',
  'Z1',
  'Z2',
  'Z3',
] as const
export type Level = (typeof LEVELS)[number]

export const SYSTEMS = [
  'SHR',
  'SHR2',
  'SYN_RAID1',
  'SYN_RAID5',
  'SYN_RAID6',
  'UNRAID',
  'RAIDZ1',
  'RAIDZ2',
  'RAIDZ3',
  'SNAPRAID',
  'BTRFS_RAID1',
] as const
export type System = (typeof SYSTEMS)[number]

export const ROLES = ['data', 'parity', 'mirror', 'unused'] as const
export type Role = (typeof ROLES)[number]

export interface Split {
  driveCount: number
  groupCount: number
}

export interface ClassicConfig extends Split {
  level: Level
  driveSizeTB: number
  /** Hot spares, on top of `driveCount`. Absent means none. */
  spareCount?: number
  /** The split to come back to after a look at other levels. It changes no figure. */
  chosenSplit?: Split
}

export interface Bay {
  index: number
  sizeTB: number | null
}

export interface Drive extends Bay {
  sizeTB: number
}

export interface NasConfig {
  system: System
  bays: Bay[]
  parityCount: number
}

export interface Segment {
  role: Role
  sizeTB: number
}

export interface RebuildWarning {
  /** Single parity on large drives, or on so many smaller ones that a rebuild reads as much. */
  code: 'REBUILD_RISK' | 'LARGE_REBUILD'
  readTB: number
  saferLevel: Level
  /** The fewest drives, from the current count up, that the safer level can use. */
  saferDriveCount: number
  fixAction?: ClassicConfig
}

export interface WideRaidzWarning {
  code: 'WIDE_RAIDZ'
  width: number
}

export interface SnapraidParityWarning {
  code: 'SNAPRAID_PARITY'
  dataDrives: number
  recommended: number
}

export interface ClassicError {
  code:
    | 'TOO_FEW_DRIVES'
    | 'ODD_DRIVES'
    | 'TOO_FEW_GROUPS'
    | 'GROUPS_TOO_SMALL'
    | 'UNEVEN_GROUPS'
    | 'NO_EVEN_SPLIT'
  /** The count that the broken rule asks for: drives, groups, or drives in a group. */
  limit: number
  fix: ClassicConfig
}

export interface NasError {
  code: 'TOO_FEW_DRIVES' | 'TOO_MANY_BAYS'
  limit: number
  fix: NasConfig
}

export type ClassicWarning = RebuildWarning | (WideRaidzWarning & { fixAction?: ClassicConfig })
export type NasWarning = SnapraidParityWarning | WideRaidzWarning
export type Warning = ClassicWarning | NasWarning

export interface Result<W = Warning, E = ClassicError | NasError> {
  usableTB: number
  rawTB: number
  efficiency: number
  reportedTiB: number
  zfsEstimateTiB: number | null
  openZfsTiB: number | null
  failuresMin: number
  failuresMax: number
  unusedTB: number
  segments: Segment[][]
  warnings: W[]
  valid: boolean
  error: E | null
}

export type ClassicResult = Result<ClassicWarning, ClassicError>
export type NasResult = Result<NasWarning, NasError>

export interface Upgrade {
  bayIndex: number
  newSizeTB: number
  gainTB: number
}

export interface Target {
  amount: number
  unit: 'TB' | 'TiB'
}

export interface Baseline {
  config: NasConfig
  savedAt: string
  result: NasResult
}

/** Equal groups of `width` drives, each of which survives `tolerance` failures. */
export interface Geometry {
  groups: number
  width: number
  tolerance: number
}

export interface Range {
  min: number
  max: number
}
