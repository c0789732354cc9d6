import { calculateClassic, geometryOf, withLevel, workingOf } from '@/engine'
import { classic, EVERY_CLASSIC } from '../support/configs'
import { measured } from '../support/measured'

// The published formulas, apart from the engine's table: [valid, data drives, min, max failures].
const raidz = (p) => (n, g) => [n % g === 0 && n / g >= p + 2, n - p * g, p, p * g]
const FORMULAS = {
  RAID0: (n) => [true, n, 0, 0],
  JBOD: (n) => [true, n, 0, 0],
  RAID1: (n) => [n >= 2, 1, n - 1, n - 1],
  RAID5: (n) => [n >= 3, n - 1, 1, 1],
  RAID6: (n) => [n >= 4, n - 2, 2, 2],
  RAID10: (n) => [n >= 4 && n % 2 === 0, n / 2, 1, n / 2],
  RAID50: (n, g) => [g >= 2 && n % g === 0 && n / g >= 3, n - g, 1, g],
  RAID60: (n, g) => [g >= 2 && n % g === 0 && n / g >= 4, n - 2 * g, 2, 2 * g],
  Z1: raidz(1),
  Z2: raidz(2),
  Z3: raidz(3),
}
const runs = (level, n) => [1, 2, 3, 4, 5, 6, 7, 8].some((g) => FORMULAS[level](n, g)[0])
const rolesOf = (config) =>
  calculateClassic(config)
    .segments.map(([{ role }]) => role[0])
    .join('')

describe('acceptance', () => {
  test('1: RAID 5 on 4 × 8 TB', () => {
    expect(calculateClassic(classic('RAID5', 4))).toMatchObject({
      usableTB: 24,
      rawTB: 32,
      efficiency: 0.75,
      reportedTiB: 21.83,
      zfsEstimateTiB: null,
      openZfsTiB: null,
      failuresMin: 1,
      failuresMax: 1,
      warnings: [{ code: 'REBUILD_RISK', saferLevel: 'RAID6' }],
    })
  })

  test('2: the safer level is RAID 6, with 16 TB', () => {
    const { fixAction } = calculateClassic(classic('RAID5', 4)).warnings[0]
    expect(fixAction).toEqual(classic('RAID6', 4))
    expect(calculateClassic(fixAction).usableTB).toBe(16)
  })

  test('3: RAID 6 on 3 drives needs 4', () => {
    expect(calculateClassic(classic('RAID6', 3))).toMatchObject({
      valid: false,
      usableTB: 0,
      segments: [],
      error: { code: 'TOO_FEW_DRIVES', limit: 4, fix: classic('RAID6', 4) },
    })
  })

  test('4: RAID 10 on 6 × 4 TB', () => {
    const result = calculateClassic(classic('RAID10', 6, 4))
    expect(result).toMatchObject({ usableTB: 12, failuresMin: 1, failuresMax: 3 })
  })
})

describe('every level × drive count × group count', () => {
  const all = EVERY_CLASSIC.map((config) => ({ config, result: calculateClassic(config) }))

  test('matches the formulas', () => {
    for (const { config, result } of all) {
      const { level, driveCount, groupCount } = config
      const [valid, data, failuresMin, failuresMax] = FORMULAS[level](driveCount, groupCount)
      const figures = { usableTB: data * 8, rawTB: driveCount * 8, failuresMin, failuresMax }
      expect({ config, ...result }).toMatchObject({ valid, ...(valid && figures) })
    }
  })

  test('is valid after one fix, which keeps the level and the size', () => {
    const invalid = all.filter(({ result }) => !result.valid)
    expect(invalid.length).toBeGreaterThan(1000)
    for (const { config, result } of invalid) {
      const { fix } = result.error
      expect(fix).toMatchObject({ level: config.level, driveSizeTB: 8 })
      expect(fix.driveCount).toBeLessThanOrEqual(24)
      expect(calculateClassic(fix).valid).toBe(true)
    }
  })

  test('warns of a rebuild on single parity, and offers a valid safer level where one runs', () => {
    const safer = { RAID5: 'RAID6', RAID50: 'RAID60', Z1: 'Z2' }
    for (const { config, result } of all.filter(({ result }) => result.valid)) {
      const risk = result.warnings.find(({ code }) => code === 'REBUILD_RISK')
      expect(risk?.saferLevel).toBe(safer[config.level])
      if (!risk) continue
      expect(runs(risk.saferLevel, risk.saferDriveCount)).toBe(true)
      const offered = risk.fixAction && calculateClassic(risk.fixAction).rawTB
      expect(offered).toBe(runs(risk.saferLevel, config.driveCount) ? result.rawTB : undefined)
    }
  })
})

test.each(measured('linux-md'))('agrees with Linux md: $level on $drives drives', (row) => {
  const { usableTB } = calculateClassic(classic(row.level, row.drives, row.drive_tb, row.groups))
  expect(Math.abs((usableTB * 1e12) / row.array_bytes - 1)).toBeLessThan(0.0001)
})

test.each([
  ['Z2', 6, 2, 'GROUPS_TOO_SMALL', 8, 2],
  ['RAID60', 4, 2, 'TOO_FEW_DRIVES', 8, 2],
  ['Z3', 24, 6, 'GROUPS_TOO_SMALL', 24, 4],
  ['RAID50', 9, 2, 'UNEVEN_GROUPS', 9, 3],
  ['Z1', 9, 2, 'UNEVEN_GROUPS', 9, 1],
  ['RAID50', 12, 1, 'TOO_FEW_GROUPS', 12, 2],
  ['RAID50', 7, 2, 'NO_EVEN_SPLIT', 8, 2],
  ['RAID50', 13, 3, 'NO_EVEN_SPLIT', 14, 2],
  ['RAID10', 5, 1, 'ODD_DRIVES', 6, 1],
  ['RAID10', 2, 1, 'TOO_FEW_DRIVES', 4, 1],
])('%s on %i drives in %i groups is %s, fixed as %i in %i', (level, n, g, code, fixedN, fixedG) => {
  const { error } = calculateClassic(classic(level, n, 8, g))
  expect(error).toMatchObject({ code, fix: classic(level, fixedN, 8, fixedG) })
})

test.each([
  [classic('RAID50', 9, 8, 3), 10],
  [classic('RAID5', 3), 4],
])('a caution with no safer grouping names the next drive count (%#)', (config, count) => {
  const [risk] = calculateClassic(config).warnings
  expect([risk.saferDriveCount, risk.fixAction]).toEqual([count, undefined])
})

test('cautions start at 8 TB, and above 12 drives in a RAID-Z group', () => {
  const codes = (...setup) => calculateClassic(classic(...setup)).warnings.map(({ code }) => code)
  expect(codes('RAID5', 4, 7.999)).toEqual([])
  expect(codes('Z2', 24, 8, 2)).toEqual([])
  expect(codes('RAID6', 24)).toEqual([])
  expect(codes('Z1', 13)).toEqual(['REBUILD_RISK', 'WIDE_RAIDZ'])
})

test.each([
  [classic('RAID5', 18, 6), 102, classic('RAID6', 18, 6)],
  [classic('RAID5', 24, 7.68), 176.64, classic('RAID6', 24, 7.68)],
  [classic('RAID5', 5, 6), 24, classic('RAID6', 5, 6)],
  [classic('RAID50', 14, 4, 2), 24, classic('RAID60', 14, 4, 2)],
  [classic('Z1', 9, 3), 24, classic('Z2', 9, 3)],
])('%j has a large rebuild of %d TB', (config, readTB, fixAction) => {
  expect(calculateClassic(config).warnings).toMatchObject([
    { code: 'LARGE_REBUILD', readTB, fixAction },
  ])
})

test.each([
  classic('RAID5', 5, 5.999),
  classic('RAID50', 12, 4, 2),
  classic('RAID6', 24, 6),
  classic('RAID10', 24, 30),
])('%j has no large rebuild', (config) => {
  expect(calculateClassic(config).warnings).toEqual([])
})

test.each([
  [24, classic('Z2', 24, 8, 2)],
  [15, classic('Z2', 15, 8, 3)],
  [13, undefined],
])('a wide RAID-Z2 of %i regroups as %j', (drives, fixAction) => {
  expect(calculateClassic(classic('Z2', drives)).warnings).toEqual([
    { code: 'WIDE_RAIDZ', width: drives, fixAction },
  ])
})

test('a change of level keeps the drives and takes the nearest grouping', () => {
  expect(withLevel(classic('RAID5', 9), 'RAID50')).toEqual(classic('RAID50', 9, 8, 3))
  expect(withLevel(classic('Z1', 24, 8, 8), 'Z3')).toEqual(classic('Z3', 24, 8, 4))
  expect(withLevel(classic('RAID5', 4), 'RAID60')).toEqual(classic('RAID60', 4, 8, 2))
  expect(withLevel(classic('Z1', 12, 8, 3), 'RAID10')).toEqual(classic('RAID10', 12))
})

test('roles are drawn group by group', () => {
  expect(rolesOf(classic('RAID60', 8, 8, 2))).toBe('ddppddpp')
  expect(rolesOf(classic('RAID10', 4))).toBe('dmdm')
  expect(rolesOf(classic('RAID1', 3))).toBe('dmm')
})

test('sizes are exact to 1 GB', () => {
  expect(calculateClassic(classic('RAID0', 3, 0.1)).usableTB).toBe(0.3)
  expect(calculateClassic(classic('RAID5', 8, 7.68)).usableTB).toBe(53.76)
})

test('the working leads from raw space to usable, and to what ZFS shows', () => {
  const config = { ...classic('Z2', 8), spareCount: 1 }
  expect(workingOf(config, geometryOf(config))).toEqual({
    raw: { count: 9, totalTB: 72 },
    spare: { count: 1, totalTB: 8 },
    redundant: { count: 2, totalTB: 16 },
    usable: { count: 6, totalTB: 48 },
    zfs: {
      dataShare: { steps: 364, of: 512 },
      paddedTiB: 41.38,
      overheadTiB: 0.13,
      shownTiB: 41.25,
    },
  })
})

describe('hot spares', () => {
  test('RAID 5 on 7 × 1.2 TB and a spare is 7.2 TB of 9.6', () => {
    const config = { ...classic('RAID5', 7, 1.2), spareCount: 1 }
    expect(calculateClassic(config)).toMatchObject({
      usableTB: 7.2,
      rawTB: 9.6,
      efficiency: 0.75,
      unusedTB: 1.2,
    })
    expect(rolesOf(config)).toBe('ddddddpu')
  })

  test('change raw space, efficiency and the strip alone, and nothing on RAID 0 or JBOD', () => {
    const rest = ({ rawTB, efficiency, unusedTB, segments, ...others }) =>
      JSON.stringify(others).replaceAll(',"spareCount":3', '')
    for (const config of EVERY_CLASSIC.filter(({ groupCount }) => groupCount <= 4)) {
      const [without, spared] = [config, { ...config, spareCount: 3 }].map(calculateClassic)
      const counted = without.valid && !['RAID0', 'JBOD'].includes(config.level)
      expect(rest(spared)).toBe(rest(without))
      expect(spared.rawTB - without.rawTB).toBe(counted ? 24 : 0)
    }
  })

  test('come through a fix, the safer level and a level that ignores them', () => {
    const config = { ...classic('RAID5', 4), spareCount: 2 }
    expect(calculateClassic(config).warnings[0].fixAction.spareCount).toBe(2)
    expect(calculateClassic({ ...config, driveCount: 2 }).error.fix.spareCount).toBe(2)
    expect(withLevel(withLevel(config, 'JBOD'), 'RAID5')).toEqual(config)
  })
})
