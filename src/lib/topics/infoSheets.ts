import { LEVEL_RULES, type Level } from '@/engine'
import type { Catalogue } from '@/locales'
import type { Topic } from './names'

type Sheet = keyof Catalogue['topic']
type MethodParagraph = keyof Catalogue['method']

const ZFS_FIGURES = ['zfsEstimate', 'openZfs'] as const
const CLASSIC_RAIDZ: MethodParagraph[] = ['raidzGroups', ...ZFS_FIGURES]
const NAS_RAIDZ: MethodParagraph[] = ['raidzMixed', ...ZFS_FIGURES, 'newPool']

/** The paragraphs of each sheet's "How it's calculated". */
export const METHODS: Partial<Record<Topic, MethodParagraph[]>> = {
  Z1: CLASSIC_RAIDZ,
  Z2: CLASSIC_RAIDZ,
  Z3: CLASSIC_RAIDZ,
  SHR: ['shr', 'newPool'],
  SHR2: ['shr2', 'newPool'],
  SYN_RAID1: ['synologyRaid1', 'newPool'],
  SYN_RAID5: ['synologyRaid5', 'newPool'],
  SYN_RAID6: ['synologyRaid6', 'newPool'],
  UNRAID: ['unraid', 'newPool'],
  RAIDZ1: NAS_RAIDZ,
  RAIDZ2: NAS_RAIDZ,
  RAIDZ3: NAS_RAIDZ,
  SNAPRAID: ['snapraid', 'newPool'],
  BTRFS_RAID1: ['btrfs', 'newPool'],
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
