import { calculateClassic, calculateNas } from '@/engine'
import { modelOpenZfsPool } from '@/engine/zfs'
import { classic, nas, times } from '../support/configs'
import { measured, tib } from '../support/measured'

test('RAID-Z2 on 8 × 8 TB has an estimate and a real figure', () => {
  expect(calculateClassic(classic('Z2', 8))).toMatchObject({
    reportedTiB: 43.66,
    zfsEstimateTiB: 42.29,
    openZfsTiB: 41.25,
  })
})

test('mixed drives on NAS count as the smallest', () => {
  const result = calculateNas(nas('RAIDZ2', [8, 8, 20, 8, null, 8, 12, 8, 8]))
  expect(result).toMatchObject({ zfsEstimateTiB: 42.29, openZfsTiB: 41.25, unusedTB: 16 })
})

test.each(measured('openzfs'))(
  'a real pool: Z$parity, $groups × $drives_per_group × $drive_tb TB',
  ({ parity, groups, drives_per_group: width, drive_tb: size, reported_bytes: bytes }) => {
    const pool = modelOpenZfsPool({ groups, width, tolerance: parity }, size * 1e12)
    expect(pool.reportedBytes).toBe(bytes)

    const result =
      width > 24
        ? calculateNas(nas(`RAIDZ${parity}`, times(width, size)))
        : calculateClassic(classic(`Z${parity}`, groups * width, size, groups))
    expect(result.openZfsTiB).toBe(tib(bytes))
  },
)

test('above 2 PiB a group has metaslabs of 32 GiB, not 16', () => {
  // 23 × 100 TB holds 66,938 of them.
  // RAID-Z1 that wide keeps 481/512, and reserves 128 GiB less the log.
  const [metaslab, share] = [32 * 2 ** 30, 481 / 512]
  const reserve = 128 * 2 ** 30 - metaslab * share
  expect(modelOpenZfsPool({ groups: 1, width: 23, tolerance: 1 }, 100e12).reportedBytes).toBe(
    (66938 - 1) * metaslab * share - reserve,
  )
})
