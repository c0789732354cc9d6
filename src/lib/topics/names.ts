import type { Level, System } from '@/engine'

export type Topic = Level | System

/** Product and standard names, the same in every language. */
export const TOPIC_NAMES: Record<Topic, string> = {
  RAID0: 'RAID 0',
  RAID1: 'RAID 1',
  RAID5: 'RAID 5',
  RAID6: 'RAID 6',
  RAID10: 'RAID 10',
  RAID50: 'RAID 50',
  RAID60: 'RAID 60',
  JBOD: 'JBOD',
  Z1: 'RAID-Z1',
  Z2: 'RAID-Z2',
  Z3: 'RAID-Z3',
  SHR: 'Synology SHR',
  SHR2: 'Synology SHR-2',
  SYN_RAID1: 'Synology RAID 1',
  SYN_RAID5: 'Synology RAID 5',
  SYN_RAID6: 'Synology RAID 6',
  UNRAID: 'Unraid',
  RAIDZ1: 'ZFS RAID-Z1',
  RAIDZ2: 'ZFS RAID-Z2',
  RAIDZ3: 'ZFS RAID-Z3',
  SNAPRAID: 'SnapRAID',
  BTRFS_RAID1: 'Btrfs RAID1',
}
