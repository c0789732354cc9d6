import { geometryOf, LEVEL_RATINGS, LEVELS, rebuildOf, speedOf } from '@/engine'
import { classic, EVERY_CLASSIC } from '../support/configs'

const multiples = (config) => Object.values(speedOf(config.level, geometryOf(config)))

test.each([
  [classic('RAID0', 5), [5, 5, 5]],
  [classic('JBOD', 5), [1, 1, 1]],
  [classic('RAID1', 3), [3, 1, 1]],
  [classic('RAID10', 6), [6, 3, 3]],
  [classic('RAID5', 7), [7, 1.75, 6]],
  [classic('RAID50', 12, 8, 2), [12, 3, 10]],
  [classic('RAID6', 9), [9, 1.5, 7]],
  [classic('RAID60', 24, 8, 3), [24, 4, 18]],
  [classic('Z1', 5), [1, 1, 4]],
  [classic('Z2', 24, 8, 3), [3, 3, 18]],
  [classic('Z3', 24, 8, 2), [2, 2, 18]],
])('%j reads, writes and streams at %j times one drive', (config, expected) => {
  expect(multiples(config)).toEqual(expected)
})

test.each([
  [classic('RAID10', 6, 0.6), { idleSeconds: 3000, busySeconds: 20000, readTB: 0.6 }],
  [classic('RAID1', 3, 6), { idleSeconds: 30000, busySeconds: 200000, readTB: 6 }],
  [classic('RAID5', 4, 12), { idleSeconds: 60000, busySeconds: 400000, readTB: 36 }],
  [classic('RAID60', 24, 18, 3), { idleSeconds: 90000, busySeconds: 600000, readTB: 126 }],
  [classic('RAID0', 4), null],
  [classic('JBOD', 4), null],
])('a rebuild of %j', (config, expected) => {
  expect(rebuildOf(config, geometryOf(config))).toEqual(expected)
})

test('no level is rated slower than one that it matches or beats on every multiple', () => {
  const setups = EVERY_CLASSIC.filter((config) => config.driveCount === 24 && geometryOf(config))
  const misrated = setups.flatMap((a) =>
    setups
      .filter((b) => multiples(a).every((times, kind) => times >= multiples(b)[kind]))
      .filter((b) => LEVEL_RATINGS[a.level].speed < LEVEL_RATINGS[b.level].speed)
      .map((b) => `${a.level} under ${b.level}`),
  )
  expect(misrated).toEqual([])
})

test('the ratings, as speed and availability', () => {
  const rated = LEVELS.map(
    (level) => `${level} ${LEVEL_RATINGS[level].speed}${LEVEL_RATINGS[level].availability}`,
  )
  expect(rated.join(', ')).toBe(
    'RAID0 51, RAID1 24, RAID5 33, RAID6 24, RAID10 44, RAID50 33, RAID60 24, JBOD 11, Z1 23, Z2 24, Z3 25',
  )
})
