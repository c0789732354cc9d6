import * as fc from 'fast-check'
import { calculateClassic, geometryOf, hasGroups, LEVELS, setupAtLevel } from '@/engine'
import { splitName } from '@/lib/i18n/phrases'
import { changeClassic, useClassicStore } from '@/stores/classicStore'
import { connectRecords } from '@/stores/records'
import { classic, EVERY_CLASSIC } from '../support/configs'
import { memoryStorage } from '../support/memoryStorage'

const setup = useClassicStore.getState

/** A step is a level, a group count, `fix`, `safer` or `restart`. */
async function setupAfter(first, steps) {
  const storage = memoryStorage({ classic: first })
  let disconnect = await connectRecords(storage)
  for (const step of steps) {
    const { error, warnings } = calculateClassic(setup())
    if (step === 'restart') {
      await new Promise(setImmediate)
      disconnect()
      disconnect = await connectRecords(storage)
    } else if (step === 'fix') changeClassic(error.fix)
    else if (step === 'safer') changeClassic(warnings[0].fixAction)
    else changeClassic(+step ? { groupCount: +step } : setupAtLevel(setup(), step))
  }
  disconnect()
  return setup()
}

test.each([
  [classic('RAID6', 24), 'Z2', '2 × 12'],
  [classic('RAID6', 15), 'Z2', '3 × 5'],
  [classic('RAID6', 13), 'Z2', '1 × 13'],
  [classic('RAID5', 8), 'RAID60 Z2', '1 × 8'],
  [classic('RAID5', 4), 'RAID60 fix Z2', '1 × 8'],
  [classic('RAID6', 24), 'RAID60 3 RAID10 restart RAID60', '3 × 8'],
  [classic('RAID50', 24, 8, 3), 'RAID60 RAID10 RAID60', '3 × 8'],
  [classic('RAID50', 24, 8, 3), 'safer RAID10 restart RAID60', '3 × 8'],
  [classic('RAID50', 24, 8, 8), 'safer restart RAID50', '8 × 3'],
  [classic('Z1', 24, 8, 8), 'Z3', '4 × 6'],
  [classic('Z2', 24, 8, 3), 'RAID10 Z2 2 RAID10 Z2', '2 × 12'],
  [{ ...classic('RAID6', 12), chosenSplit: { driveCount: 24, groupCount: 3 } }, 'Z2', '1 × 12'],
])('from %j, %s gives %s', async (first, steps, split) => {
  expect(splitName(await setupAfter(first, steps.split(' ')))).toBe(split)
})

test('any run of level choices and restarts that ends on the first level gives the first setup', () => {
  const valid = EVERY_CLASSIC.filter(
    (config) => geometryOf(config) && (hasGroups(config.level) || config.groupCount === 1),
  )
  const earlierGroups = fc.option(fc.integer({ min: 1, max: 8 }))
  const step = fc.oneof(fc.constantFrom(...LEVELS), fc.constant('restart'))

  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...valid),
      earlierGroups,
      fc.array(step),
      async (first, groupCount, steps) => {
        const earlier = groupCount && { chosenSplit: { driveCount: first.driveCount, groupCount } }
        const last = await setupAfter({ ...first, ...earlier }, [...steps, first.level])
        expect(last).toMatchObject(first)
      },
    ),
    { seed: 20270107, numRuns: 400 },
  )
})
