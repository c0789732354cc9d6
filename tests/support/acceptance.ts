/**
 * The twelve acceptance checks but the last, as steps that both Jest and Chromium follow from a
 * fresh install. A string taps its test ids; an object holds the text expected inside test ids.
 */
const bays = (...sizes) => sizes.map((size, index) => `bay-${index} option-${size}`).join(' ')
const threeBays = 'tab-nas bay-3 option-empty nas-bays-down'

export const ACCEPTANCE = {
  '1: RAID 5 on 4 × 8 TB': [
    {
      'classic-usable': /^24 TB$/,
      'classic-raw': /^32 TB$/,
      'classic-efficiency': /^75%$/,
      'classic-tib': /^21\.83 TiB/,
      'classic-failures': /^1, any drive$/,
      'rebuild-risk': /another failure or a read error loses data/,
    },
  ],
  '2: the safer level': [
    { 'classic-safer': /^Switch to safer level · RAID 6, 16 TB$/ },
    'classic-safer',
    { 'classic-level': /^RAID 6$/, 'classic-usable': /^16 TB$/ },
  ],
  '3: RAID 6 on 3 drives is fixed': [
    'classic-level option-RAID6 classic-drives-down',
    { 'classic-error': /RAID 6 needs at least 4 drives/, 'classic-usable': /^—$/ },
    { 'classic-fix': /use 4 drives/ },
    'classic-fix',
    { 'classic-drives': /^4$/, 'classic-usable': /^16 TB$/ },
  ],
  '4: RAID 10 on 6 × 4 TB': [
    'classic-level option-RAID10 classic-drives option-6 classic-size option-4',
    { 'classic-usable': /^12 TB$/, 'classic-failures': /^1 to 3, depends on which drives$/ },
  ],
  '5: SHR on 4, 4, 8, 8': ['tab-nas', { 'nas-usable': /^16 TB$/, 'nas-unused': /^0 TB$/ }],
  '6: Synology RAID 5 on 4, 4, 8': [
    `${threeBays} nas-system option-SYN_RAID5`,
    { 'nas-usable': /^8 TB$/, 'nas-unused': /^4 TB$/, 'nas-drawing': /4 TB unused/ },
  ],
  '7: Unraid on 4, 6, 10': [
    `${threeBays} nas-system option-UNRAID ${bays(4, 6, 10)}`,
    { 'nas-parity': /^1$/, 'nas-usable': /^10 TB$/, 'nas-drawing': /310 TB parity$/ },
  ],
  '8: a baseline, a change and a revert': [
    `tab-nas nas-save ${bays(8)}`,
    { 'nas-change': /^\+4 TB usable$/ },
    'nas-revert',
    { 'bay-0': /14 TB$/, 'nas-usable': /^16 TB$/ },
  ],
  '9: SnapRAID advice': [
    'tab-nas nas-system option-SNAPRAID',
    `${'nas-bays-up '.repeat(7)}${bays(...Array(11).fill(4))}`,
    { 'nas-usable': /^40 TB$/, 'snapraid-advice': /recommends 2 parity drives/ },
  ],
  '10: the biggest upgrade': [
    `tab-nas ${bays(4, 4, 4, 'empty')}`,
    { upgrade: /4 TB drive in empty bay 4 to gain 4 TB/ },
    'nas-upgrade',
    { 'bay-3': /44 TB$/, 'nas-usable': /^12 TB$/ },
  ],
  '11: Compare': [
    'tab-nas nas-compare',
    {
      comparison: /SHR.*16 TB.*Unraid.*16 TB.*RAID 5.*12 TB.*SHR-2.*8 TB.*RAID 1.*4 TB.*Z3 needs/s,
    },
    'compare-BTRFS_RAID1',
    { 'nas-system': /^Btrfs RAID1$/, 'nas-usable': /^12 TB$/ },
  ],
}

export async function follow(steps, { tap, expectText }) {
  for (const step of steps) {
    if (typeof step === 'string') await tap(...step.split(' '))
    else for (const [testID, text] of Object.entries(step)) await expectText(testID, text)
  }
}
