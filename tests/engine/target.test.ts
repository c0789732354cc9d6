import * as fc from 'fast-check'
import {
  calculateClassic,
  largestTarget,
  LEVELS,
  PRESET_SIZES_TB,
  SERVER_SIZES_TB,
  sizeToTarget,
} from '@/engine'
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

test('the reach of RAID-Z is that of groups of 12', () => {
  expect(largestTarget(classic('Z2', 4), 'TB', 30)).toBe(600)
  expect(largestTarget(classic('RAID6', 4), 'TB', 30)).toBe(660)
})

function byTryingEverySetup(config, { amount, unit }, sizes) {
  const takesGroups = /50|60|Z/.test(config.level)
  const layouts = EVERY_CLASSIC.filter(
    ({ level, driveCount, groupCount }) =>
      level === config.level &&
      groupCount <= (takesGroups ? 8 : 1) &&
      !(level.startsWith('Z') && driveCount / groupCount > 12),
  )
  const tried = (driveSizeTB) =>
    layouts.map((layout) => {
      const setup = { ...config, ...layout, driveSizeTB }
      const { usableTB, reportedTiB, openZfsTiB } = calculateClassic(setup)
      return { setup, space: unit === 'TB' ? usableTB : (openZfsTiB ?? reportedTiB) }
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

test.each(LEVELS)('%s agrees with trying every setup', (level) => {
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
      const config = { ...classic(level, 7, sizeTB, 3), spareCount }
      const sizes = [...listed, sizeTB]
      expect({
        setups: sizeToTarget(config, wanted, sizes),
        reach: largestTarget(config, wanted.unit, Math.max(...sizes)),
      }).toEqual(byTryingEverySetup(config, wanted, sizes))
    }),
    { seed: 20270106, numRuns: 25 },
  )
})
