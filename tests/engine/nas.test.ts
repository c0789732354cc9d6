import {
  adviseOnUpgrade,
  baysOf,
  calculateNas,
  compareSystems,
  differenceFrom,
  drivesBeyond,
  findBiggestUpgrade,
  realLimitOf,
  withBayCount,
} from '@/engine'
import { nas, sizesOf, times } from '../support/configs'
import { measured } from '../support/measured'

const drawn = (config) =>
  calculateNas(config).segments.map((drive) =>
    drive.map(({ role, sizeTB }) => `${sizeTB} ${role}`).join(' + '),
  )

describe('acceptance', () => {
  test('5: SHR on 4, 4, 8, 8', () => {
    expect(calculateNas(nas('SHR', [4, 4, 8, 8]))).toMatchObject({ usableTB: 16, unusedTB: 0 })
  })

  test('6: Synology RAID 5 on 4, 4, 8', () => {
    const config = nas('SYN_RAID5', [4, 4, 8])
    expect(calculateNas(config)).toMatchObject({ usableTB: 8, unusedTB: 4 })
    expect(drawn(config)).toEqual(['4 data', '4 data', '4 parity + 4 unused'])
  })

  test('7: Unraid puts parity on the largest drive', () => {
    expect(calculateNas(nas('UNRAID', [4, 6, 10])).usableTB).toBe(10)
    expect(drawn(nas('UNRAID', [4, 6, 10]))).toEqual(['4 data', '6 data', '10 parity'])
  })

  test('8: a larger drive gains 4 TB on the baseline', () => {
    const [before, after] = [4, 8].map((size) => nas('SHR', [size, 4, 8, 8]))
    expect(differenceFrom(before, after)).toEqual({
      usableTB: 4,
      realTB: 4,
      unusedTB: 0,
      failures: 0,
    })
  })

  test('9: SnapRAID recommends 2 parity drives for 10 data drives', () => {
    expect(calculateNas(nas('SNAPRAID', times(11, 4))).warnings).toEqual([
      { code: 'SNAPRAID_PARITY', dataDrives: 10, recommended: 2 },
    ])
  })

  test('10: the biggest upgrade fills the empty bay, with the smallest drive that gains most', () => {
    const upgrade = findBiggestUpgrade(nas('SHR', [4, 4, 4, null]))
    expect(upgrade).toEqual({ bayIndex: 3, newSizeTB: 4, gainTB: 4 })
  })

  test('11: systems rank by space, then failures, then their order; invalid ones last', () => {
    expect(
      compareSystems(nas('SHR', [4, 4, 8, 8]))
        .map(({ system }) => system)
        .join(' '),
    ).toBe(
      'SHR UNRAID SNAPRAID SYN_RAID5 RAIDZ1 BTRFS_RAID1 SHR2 SYN_RAID6 RAIDZ2 SYN_RAID1 RAIDZ3',
    )
    const tied = compareSystems(nas('SHR', times(4, 4))).filter(
      ({ result }) => result.usableTB === 8,
    )
    expect(tied.map(({ system }) => system)).toEqual(['SHR2', 'SYN_RAID6', 'RAIDZ2', 'BTRFS_RAID1'])
  })
})

test.each(measured('btrfs-raid1'))('agrees with Btrfs on $drives_tb', (row) => {
  const { usableTB } = calculateNas(nas('BTRFS_RAID1', row.drives_tb.split(' ').map(Number)))
  expect(Math.abs((usableTB * 1e12) / row.filled_bytes - 1)).toBeLessThan(0.004)
})

test('Synology RAID 5 on 8, 8, 8, 8, 4, 4 gives 20 TB', () => {
  expect(calculateNas(nas('SYN_RAID5', [8, 8, 8, 8, 4, 4])).usableTB).toBe(20)
})

test.each([
  [nas('SHR', [4, 4, 8, 8]), ['4 data', '4 data', '8 data', '4 parity + 4 mirror']],
  [nas('SHR2', [2, 4, 6, 10]), ['2 data', '4 data', '4 parity + 2 unused', '4 parity + 6 unused']],
  [nas('SYN_RAID1', [4, null, 6]), ['4 data', '4 mirror + 2 unused']],
  [nas('UNRAID', [8, 4, 8, 8], 6), ['8 parity', '4 data', '8 parity', '8 data']],
  [nas('BTRFS_RAID1', [2, 10]), ['1 data + 1 mirror', '1 data + 1 mirror + 8 unused']],
])('draws each drive (%#)', (config, drives) => expect(drawn(config)).toEqual(drives))

test.each([
  [1, 1, undefined],
  [4, 1, undefined],
  [5, 1, 2],
  [14, 2, undefined],
  [15, 2, 3],
  [21, 1, 3],
  [22, 3, 4],
  [28, 2, 4],
  [29, 1, 5],
])('SnapRAID with %i data and %i parity drives advises %s', (data, parity, recommended) => {
  const { warnings } = calculateNas(nas('SNAPRAID', times(data + parity, 4), parity))
  expect(warnings[0]?.recommended).toBe(recommended)
})

test('a RAID-Z of more than 12 drives is wide, and has no rebuild caution', () => {
  expect(calculateNas(nas('RAIDZ1', times(12, 20))).warnings).toEqual([])
  expect(calculateNas(nas('RAIDZ1', times(13, 20))).warnings).toEqual([
    { code: 'WIDE_RAIDZ', width: 13 },
  ])
})

test.each([
  [nas('SHR', [null, null, null]), 'TOO_FEW_DRIVES', [4, 4, null]],
  [nas('SHR2', [null, 6, 2]), 'TOO_FEW_DRIVES', [6, 6, 2, 6]],
  [nas('RAIDZ2', [2, 2, null, 9, null]), 'TOO_FEW_DRIVES', [2, 2, 2, 9, null]],
  [nas('SNAPRAID', [3, 3], 3), 'TOO_FEW_DRIVES', [3, 3, 3, 3]],
  [nas('SHR', [...times(12, 4), 6, 8]), 'TOO_MANY_BAYS', times(12, 4)],
  [nas('SHR', [...times(13, null), 8]), 'TOO_MANY_BAYS', [8, ...times(10, null), 8]],
])('fixes an invalid setup (%#)', (config, code, sizes) => {
  const { error } = calculateNas(config)
  expect([error.code, sizesOf(error.fix)]).toEqual([code, sizes])
  expect(findBiggestUpgrade(config)).toBeNull()
})

test('fewer bays drop the last empty bay, and a drive only when none is left', () => {
  const bays = baysOf([null, 4, null, 8])
  expect(withBayCount(bays, 3)).toEqual(baysOf([null, 4, 8]))
  expect(drivesBeyond(bays, 2)).toEqual([])
  expect(withBayCount(bays, 1)).toEqual(baysOf([4]))
  expect(drivesBeyond(bays, 1)).toEqual([{ index: 3, sizeTB: 8 }])
})

test('there is no upgrade where no single drive gains', () => {
  expect(findBiggestUpgrade(nas('SHR', [8, 8]))).toBeNull()
  expect(findBiggestUpgrade(nas('UNRAID', [30, 40]))).toBeNull()
})

test('a difference is exact, and absent while the setup is invalid', () => {
  const [a, b] = [0.1, 0.3].map((size) => nas('SHR', [size, size]))
  expect(differenceFrom(b, a).usableTB).toBe(-0.2)
  expect(differenceFrom(a, nas('SHR2', [4, 4]))).toBeNull()
})

test.each([
  [nas('SHR2', [4, 8, 8, 8]), { code: 'THREE_DRIVE_LAYER', drives: 4, usableTB: 8 }],
  [nas('SHR2', [2, 10, 4, null, 7, 12]), { code: 'THREE_DRIVE_LAYER', drives: 4, usableTB: 10 }],
  [nas('SHR2', [4, 4, 8, 8]), null],
  [nas('SHR2', [4, 8, 8, 8, 8]), null],
  [nas('SHR2', [8, 8, 8]), null],
  [nas('SHR', [4, 8, 8, 8]), null],
  [nas('SYN_RAID1', [2, 6, 6, 6, 8]), { code: 'TOO_MANY_MIRRORS', drives: 4, usableTB: 6 }],
  [nas('SYN_RAID1', [4, 4, null, 4, 4]), null],
  [
    nas('UNRAID', [2, ...times(29, 10)]),
    { code: 'TOO_MANY_DATA_DRIVES', drives: 28, usableTB: 280 },
  ],
  [nas('UNRAID', times(30, 10), 2), null],
  [nas('UNRAID', times(29, 10)), null],
  [nas('SNAPRAID', times(30, 10)), null],
])("the real product's limit (%#)", (config, limit) => expect(realLimitOf(config)).toEqual(limit))

test.each([
  [nas('SHR2', [4, 4, 8, 8]), { drivesToReplace: 2 }],
  [nas('SHR', times(4, 8)), { drivesToReplace: 2 }],
  [nas('SHR2', times(4, 8)), { drivesToReplace: 4 }],
  [nas('RAIDZ1', [4, 4, 4, 8, 8]), { drivesToReplace: 3 }],
  [nas('UNRAID', [...times(29, 10), null]), { drivesToReplace: 2 }],
  [nas('SHR', times(4, 30)), null],
  [nas('SHR2', [4, 4]), null],
  [nas('SHR', [4, 4, 10, 10]), { bayIndex: 0, newSizeTB: 10, gainTB: 6 }],
  [
    nas('SHR2', [4, 4, 16, 16, null]),
    { bayIndex: 4, newSizeTB: 16, gainTB: 4, real: { beforeTB: 8, afterTB: 12 }, enoughTB: 4 },
  ],
  [
    nas('SHR2', [2, 8, 12, 12]),
    { bayIndex: 0, newSizeTB: 12, gainTB: 12, real: { beforeTB: 4, afterTB: 16 }, enoughTB: 8 },
  ],
  [
    nas('SHR2', [4, 8, 12, 12]),
    { bayIndex: 0, newSizeTB: 12, gainTB: 8, real: { beforeTB: 8, afterTB: 16 }, enoughTB: 8 },
  ],
  // The formula sees no gain here, but DSM mirrors the four largest.
  [
    nas('SYN_RAID1', [2, 2, 6, 6, 6]),
    { bayIndex: 0, newSizeTB: 6, gainTB: 4, real: { beforeTB: 2, afterTB: 6 } },
  ],
])('the advice on the next drive (%#)', (config, advice) => {
  expect(adviseOnUpgrade(config)).toEqual(advice)
})

test("the spec's own search still goes by the formula", () => {
  expect(findBiggestUpgrade(nas('SHR2', [4, 4, 8, 8]))).toEqual({
    bayIndex: 0,
    newSizeTB: 8,
    gainTB: 4,
  })
})
