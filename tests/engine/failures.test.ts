import { assessFailures, countsIn, geometryOf, survivalOdds } from '@/engine'
import { classic, EVERY_CLASSIC } from '../support/configs'

const layouts = new Map(
  EVERY_CLASSIC.filter((config) => config.driveCount <= 12)
    .map(geometryOf)
    .filter(Boolean)
    .map((geometry) => [JSON.stringify(geometry), geometry]),
)

test.each([...layouts.values()])(
  '$groups × $width, surviving $tolerance each, agrees with trying every set of failures',
  (geometry) => {
    const { groups, width, tolerance } = geometry
    const drives = countsIn({ min: 0, max: groups * width - 1 })
    const lostGroupsOf = (set) =>
      countsIn({ min: 0, max: groups - 1 }).filter((group) => {
        const bits = (set >> (group * width)) & (2 ** width - 1)
        return bits.toString(2).replaceAll('0', '').length > tolerance
      })

    const tally = [...drives, 0].map((_, failures) => ({ failures, survived: 0, combinations: 0 }))
    const disagreements = []
    for (let set = 0; set < 2 ** drives.length; set++) {
      const failed = drives.filter((drive) => set & (1 << drive))
      const lostGroups = lostGroupsOf(set)
      const outcome = assessFailures(geometry, failed)
      tally[failed.length].combinations++
      if (outcome.lostGroups.join() !== lostGroups.join()) disagreements.push(failed)
      if (lostGroups.length > 0) continue

      tally[failed.length].survived++
      const fatal = drives.filter((drive) => lostGroupsOf(set | (1 << drive)).length > 0)
      if (outcome.fatalDrives !== fatal.length) disagreements.push(failed)
    }

    expect(disagreements).toEqual([])
    expect(survivalOdds(geometry)).toEqual(tally.slice(tolerance).filter((row) => row.survived))
  },
)

test.each([
  [classic('RAID10', 6), 2, 12, 15],
  [classic('RAID10', 6), 3, 8, 20],
  [classic('RAID60', 24, 18, 3), 3, 1856, 2024],
  [classic('RAID10', 24), 12, 4096, 2704156],
])('known odds (%#)', (config, failures, survived, combinations) => {
  expect(survivalOdds(geometryOf(config))).toContainEqual({ failures, survived, combinations })
})
