import * as fc from 'fast-check'
import {
  calculateClassic,
  geometryOf,
  largestTarget,
  LEVELS,
  PRESET_SIZES_TB,
  SERVER_SIZES_TB,
  sizeToTarget,
  withHeadroom,
} from '@/engine'
import { modelOpenZfsPool } from '@/engine/zfs'
import { classic, EVERY_CLASSIC } from '../support/configs'

const named = (setups) =>
  setups.map((setup) => `${setup.driveCount}×${setup.driveSizeTB}`).join(' ')

test('RAID 6 for 200 TB', () => {
  const setups = sizeToTarget(classic('RAID6', 4, 8), { amount: 200, unit: 'TB' }, PRESET_SIZES_TB)
  expect(named(setups)).toBe('9×30 10×26 11×24 12×20 14×18 15×16 17×14 19×12 22×10')
})

test('the current size stays, though a smaller one needs no more drives', () => {
  const setups = sizeToTarget(classic('RAID6', 4, 22), { amount: 200, unit: 'TB' }, PRESET_SIZES_TB)
  expect(named(setups)).toMatch(/11×24 12×20 12×22 14×18/)
})

test('RAID-Z2 for 200 TiB goes by what the pool will show', () => {
  const [setup] = sizeToTarget(classic('Z2', 4), { amount: 200, unit: 'TiB' }, [18])
  expect(setup).toEqual(classic('Z2', 18, 18, 2))
  expect(calculateClassic(setup).openZfsTiB).toBe(224.32)
})

test('in TB too', () => {
  const setups = sizeToTarget(classic('Z2', 4), { amount: 200, unit: 'TB' }, PRESET_SIZES_TB)
  expect(named(setups)).toBe('9×30 10×28 11×24 12×22 16×18 18×16 20×14 22×12')
})

test('headroom divides the amount by 0.8, exactly', () => {
  const need = { amount: 150, unit: 'TiB' }
  const rows = [need, withHeadroom(need)].map((target) =>
    sizeToTarget(classic('Z2', 4), target, [20]),
  )
  expect(rows.map(named)).toEqual(['11×20', '16×20'])
  expect(withHeadroom({ amount: 0.56, unit: 'TB' })).toEqual({ amount: 0.7, unit: 'TB' })
})

test('RAID 5 for 100 TB is never wider than 12', () => {
  const setups = sizeToTarget(classic('RAID5', 4), { amount: 100, unit: 'TB' }, PRESET_SIZES_TB)
  expect(named(setups)).toBe('5×26 6×20 7×18 8×16 9×14 10×12 11×10')
})

test('the reach of RAID-Z and RAID 5 is that of groups of 12', () => {
  const reach = (level) => largestTarget(classic(level, 4), 'TB', 10)
  // The first is a measured pool.
  expect(['Z2', 'RAID5', 'RAID6'].map(reach)).toEqual([182.651, 110, 220])
})

function shownBy(setup, unit) {
  const { usableTB, reportedTiB, openZfsTiB } = calculateClassic(setup)
  if (unit === 'TiB') return openZfsTiB ?? reportedTiB
  if (openZfsTiB === null) return usableTB
  const pool = modelOpenZfsPool(geometryOf(setup), Math.round(setup.driveSizeTB * 1e12))
  return Number((pool.reportedBytes / 1e12).toFixed(3))
}

function byTryingEverySetup(config, { amount, unit }, sizes) {
  const takesGroups = /50|60|Z/.test(config.level)
  const layouts = EVERY_CLASSIC.filter(
    ({ level, driveCount, groupCount }) =>
      level === config.level &&
      groupCount <= (takesGroups ? 8 : 1) &&
      !(/Z|RAID5/.test(level) && driveCount / groupCount > 12),
  )
  const tried = (driveSizeTB) =>
    layouts.map((layout) => {
      const setup = { ...config, ...layout, driveSizeTB }
      return { setup, space: shownBy(setup, unit) }
    })
  const best = [...new Set(sizes)].flatMap((size) =>
    tried(size)
      .filter(({ space }) => space >= amount)
      .sort(
        (a, b) =>
          a.setup.driveCount - b.setup.driveCount ||
          b.space - a.space ||
          a.setup.groupCount - b.setup.groupCount,
      )
      .slice(0, 1)
      .map(({ setup }) => setup),
  )
  const outdone = (a) =>
    best.some((b) => b.driveSizeTB < a.driveSizeTB && b.driveCount <= a.driveCount)
  return {
    setups: best
      .filter((setup) => setup.driveSizeTB === config.driveSizeTB || !outdone(setup))
      .sort((a, b) => a.driveCount - b.driveCount || a.driveSizeTB - b.driveSizeTB),
    reach: Math.max(...tried(Math.max(...sizes)).map(({ space }) => space)),
  }
}

function forAnyTarget(level, numRuns, check) {
  const size = fc.oneof(
    fc.constantFrom(...PRESET_SIZES_TB),
    fc.integer({ min: 100, max: 100000 }).map((gb) => gb / 1000),
  )
  const amount = fc.oneof(
    fc.integer({ min: 1, max: 60 }),
    fc.integer({ min: 1, max: 700 }),
    fc.integer({ min: 10, max: 240000 }).map((hundredths) => hundredths / 100),
  )
  const target = fc.record({ amount, unit: fc.constantFrom('TB', 'TiB') })
  const list = fc.constantFrom(PRESET_SIZES_TB, SERVER_SIZES_TB)

  fc.assert(
    fc.property(size, fc.nat(4), target, list, (sizeTB, spareCount, wanted, listed) => {
      check({ ...classic(level, 7, sizeTB, 3), spareCount }, wanted, [...listed, sizeTB])
    }),
    { seed: 20270106, numRuns },
  )
}

test.each(LEVELS)('%s agrees with trying every setup', (level) => {
  forAnyTarget(level, 25, (config, wanted, sizes) => {
    expect({
      setups: sizeToTarget(config, wanted, sizes),
      reach: largestTarget(config, wanted.unit, Math.max(...sizes)),
    }).toEqual(byTryingEverySetup(config, wanted, sizes))
  })
})

test.each(LEVELS)(
  'every %s row reaches its target by the figure that the system will show',
  (level) => {
    expect.hasAssertions()
    forAnyTarget(level, 100, (config, wanted, sizes) => {
      for (const row of sizeToTarget(config, wanted, sizes))
        expect(shownBy(row, wanted.unit)).toBeGreaterThanOrEqual(wanted.amount)
    })
  },
)

test.each(['RAID5', 'RAID50', 'Z1'])(
  'no %s row reads 24 TB in a rebuild without a caution',
  (level) => {
    const readTB = (row) => (row.driveCount / row.groupCount - 1) * row.driveSizeTB
    expect.hasAssertions()
    forAnyTarget(level, 200, (config, wanted, sizes) => {
      for (const row of sizeToTarget(config, wanted, sizes).filter((each) => readTB(each) >= 24))
        expect(calculateClassic(row).warnings[0].code).toMatch(/REBUILD/)
    })
  },
)
