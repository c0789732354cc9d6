import { LEVEL_RULES, type Level, type System } from '@/engine'
import type { Catalogue } from '@/locales'
import type { Topic } from './names'

type Sheet = keyof Catalogue['topic']
type MethodParagraph = keyof Catalogue['method']

const ZFS_FIGURES = ['openZfs', 'zfsEstimate', 'raidzMinimum'] as const
const CLASSIC_RAIDZ: MethodParagraph[] = ['raidzGroups', ...ZFS_FIGURES]
const NAS_RAIDZ: MethodParagraph[] = ['raidzMixed', ...ZFS_FIGURES]

/** What a system requires of an existing pool. Btrfs and SnapRAID take any drive. */
export const GROWTH_RULES: Record<System, MethodParagraph | null> = {
  SHR: 'growShr',
  SHR2: 'growShr',
  SYN_RAID1: 'growSynology',
  SYN_RAID5: 'growSynology',
  SYN_RAID6: 'growSynology',
  UNRAID: 'growUnraid',
  RAIDZ1: 'growRaidz',
  RAIDZ2: 'growRaidz',
  RAIDZ3: 'growRaidz',
  SNAPRAID: null,
  BTRFS_RAID1: null,
}

const METHODS: Record<System, MethodParagraph[]> = {
  SHR: ['shr'],
  SHR2: ['shr2'],
  SYN_RAID1: ['synologyRaid1'],
  SYN_RAID5: ['synologyRaid5'],
  SYN_RAID6: ['synologyRaid6'],
  UNRAID: ['unraid'],
  RAIDZ1: NAS_RAIDZ,
  RAIDZ2: NAS_RAIDZ,
  RAIDZ3: NAS_RAIDZ,
  SNAPRAID: ['snapraid'],
  BTRFS_RAID1: ['btrfs'],
}

/** The paragraphs of a sheet's "How it's calculated". */
export function methodOf(topic: Topic): MethodParagraph[] {
  if (isLevel(topic)) return LEVEL_RULES[topic].raidz ? CLASSIC_RAIDZ : []
  return METHODS[topic].concat(GROWTH_RULES[topic] ?? [])
}

/** RAID-Z reads the same on Classic and NAS; only its method differs. */
export function sheetOf(topic: Topic): Sheet {
  if (topic === 'RAIDZ1') return 'Z1'
  if (topic === 'RAIDZ2') return 'Z2'
  if (topic === 'RAIDZ3') return 'Z3'
  return topic
}

export function isLevel(topic: Topic): topic is Level {
  return topic in LEVEL_RULES
}
