import { clearBaseline, saveBaseline, useBaselineStore } from '@/stores/baselineStore'
import { changeClassic, calculatedClassic, useClassicStore } from '@/stores/classicStore'
import { changeNas, useNasStore } from '@/stores/nasStore'
import { changePrefs, usePrefsStore } from '@/stores/prefsStore'
import { connectRecords } from '@/stores/records'
import { useUndoStore } from '@/stores/undoStore'
import LATER_CLASSIC from '../fixtures/records-v1-classic.json'
import RECORDS from '../fixtures/records-v1.json'
import { nas, times } from '../support/configs'
import { memoryStorage } from '../support/memoryStorage'

const STORES = {
  prefs: usePrefsStore,
  classic: useClassicStore,
  nas: useNasStore,
  baseline: useBaselineStore,
}
const NAMES = Object.keys(STORES)
const states = () => Object.fromEntries(NAMES.map((name) => [name, STORES[name].getState()]))
const allBut = (name) => ({ ...RECORDS, [name]: STORES[name].getInitialState() })
const settle = () => new Promise(setImmediate)

let disconnect = () => {}
async function launch(storage) {
  disconnect()
  disconnect = await connectRecords(storage)
  return storage
}

// Users hold records in this format: never edit the fixture to make this pass.
test('the records of format 1 open whole', async () => {
  await launch(memoryStorage(RECORDS))
  expect(states()).toEqual(RECORDS)
})

test.each(Object.entries(LATER_CLASSIC))(
  'the Classic record of %s opens whole',
  async (_release, classic) => {
    await launch(memoryStorage({ classic }))
    expect(useClassicStore.getState()).toEqual(classic)
  },
)

test('a record from 1.0.0 has no spares, and a count is stored once it is chosen', async () => {
  const storage = await launch(memoryStorage(RECORDS))
  expect(calculatedClassic.getState().result).toMatchObject({ rawTB: 122.88, unusedTB: 0 })
  changeClassic({ spareCount: 2 })
  await settle()
  await launch(storage)
  expect(useClassicStore.getState()).toEqual({ ...RECORDS.classic, spareCount: 2 })
})

test('this release writes format 1', async () => {
  const storage = await launch(memoryStorage())
  changeNas(RECORDS.baseline.config)
  jest.useFakeTimers({ now: new Date(RECORDS.baseline.savedAt) })
  saveBaseline()
  jest.useRealTimers()
  changeNas(RECORDS.nas)
  changeClassic(RECORDS.classic)
  changePrefs(RECORDS.prefs)
  await settle()
  expect(Object.fromEntries(NAMES.map((name) => [name, storage.record(name)]))).toEqual(RECORDS)
})

test.each(['SNAPRAID', 'RAIDZ1'])('a %s baseline that holds advice opens whole', async (system) => {
  const storage = await launch(memoryStorage())
  changeNas(nas(system, times(30, 100)))
  saveBaseline()
  const saved = useBaselineStore.getState()
  await settle()
  await launch(storage)
  expect(saved.result.warnings).toHaveLength(1)
  expect(useBaselineStore.getState()).toEqual(saved)
})

test('nothing is written until something changes, and then only that record', async () => {
  const storage = await launch(memoryStorage())
  changeClassic({ level: 'RAID5' })
  await settle()
  expect(storage.items.size).toBe(0)
  changeClassic({ level: 'RAID6' })
  await settle()
  expect([...storage.items.keys()]).toEqual(['v1/classic'])
})

test.each(NAMES)('a failed read of %s gives its defaults and overwrites nothing', async (name) => {
  const storage = memoryStorage(RECORDS)
  storage.fails = (operation, key) => operation === 'get' && key === `v1/${name}`
  await launch(storage)
  expect(states()).toEqual(allBut(name))

  if (name === 'classic') changePrefs({ tab: 'learn' })
  else changeClassic({ driveCount: 8 })
  await settle()
  expect(storage.record(name)).toEqual(RECORDS[name])
})

test.each([
  ...NAMES.flatMap((name) => ['{"cut sho', '', 'null', '[]', '7'].map((text) => [name, text])),
  ['prefs', { ...RECORDS.prefs, tab: 'settings' }],
  ['classic', { ...RECORDS.classic, level: 'RAID7' }],
  ['classic', { ...RECORDS.classic, driveCount: 25 }],
  ['classic', { ...RECORDS.classic, driveCount: 4.5 }],
  ['classic', { ...RECORDS.classic, driveSizeTB: 0.09 }],
  ['classic', { ...RECORDS.classic, groupCount: 0 }],
  ['classic', { ...RECORDS.classic, spareCount: 5 }],
  ['nas', { ...RECORDS.nas, parityCount: 7 }],
  ['nas', { ...RECORDS.nas, bays: RECORDS.nas.bays.slice(1) }],
  ['nas', nas('UNRAID', times(31, 4))],
  ['nas', nas('UNRAID', [4, 101])],
  ['baseline', { ...RECORDS.baseline, result: { usableTB: 2 } }],
])('a corrupt %s record is discarded alone (%#)', async (name, record) => {
  await launch(memoryStorage({ ...RECORDS, [name]: record }))
  expect(states()).toEqual(allBut(name))
})

test('a failed write or removal is tried again at the next change of any record', async () => {
  const storage = await launch(memoryStorage(RECORDS))
  storage.fails = () => true
  changeClassic({ driveCount: 8 })
  clearBaseline()
  await settle()
  expect([useClassicStore.getState().driveCount, storage.record('classic').driveCount]).toEqual([
    8, 16,
  ])

  storage.fails = () => false
  changePrefs({ tab: 'learn' })
  await settle()
  expect(storage.record('classic').driveCount).toBe(8)
  expect(storage.items.has('v1/baseline')).toBe(false)
})

test('the last change wins over a slow earlier write, which holds up no other record', async () => {
  const storage = await launch(memoryStorage())
  const { set } = storage
  let finish
  storage.set = (...item) => new Promise((resolve) => (finish = () => resolve(set(...item))))
  changeClassic({ driveCount: 5 })
  await settle()

  storage.set = set
  changeClassic({ driveCount: 6 })
  changePrefs({ tab: 'nas' })
  await settle()
  expect(storage.record('prefs').tab).toBe('nas')

  finish()
  await settle()
  expect(storage.record('classic').driveCount).toBe(6)
})

describe('after a failed read of prefs', () => {
  let storage
  beforeEach(async () => {
    storage = memoryStorage({ prefs: { tab: 'classic', language: 'ko' } })
    storage.fails = (operation) => operation === 'get'
    await launch(storage)
  })

  test('a change of tab keeps the stored language, and brings it back', async () => {
    changePrefs({ tab: 'learn' })
    await settle()
    expect(storage.record('prefs').language).toBe('ko')

    storage.fails = () => false
    changePrefs({ tab: 'nas' })
    await settle()
    expect(storage.record('prefs')).toEqual({ tab: 'nas', language: 'ko' })
    expect(usePrefsStore.getState().language).toBe('ko')
  })

  test('a newly chosen language wins', async () => {
    storage.fails = () => false
    changePrefs({ language: 'fr' })
    await settle()
    expect(storage.record('prefs').language).toBe('fr')
  })
})

describe('after every first read has failed', () => {
  const held = { ...RECORDS, nas: nas('SHR2', times(12, 16)), classic: LATER_CLASSIC['1.2.0'] }
  let storage
  beforeEach(async () => {
    storage = memoryStorage(held)
    storage.fails = (operation) => operation === 'get'
    await launch(storage)
    storage.fails = () => false
  })

  test('the changed fields win, and the rest come back', async () => {
    changeNas({ system: 'UNRAID' })
    changeClassic({ driveSizeTB: 20 })
    await settle()
    const merged = {
      nas: { ...held.nas, system: 'UNRAID' },
      classic: { ...held.classic, driveSizeTB: 20 },
    }
    expect(states()).toMatchObject(merged)
    expect({ nas: storage.record('nas'), classic: storage.record('classic') }).toEqual(merged)
  })

  test('a field that was changed back to its default still wins', async () => {
    changeClassic({ driveCount: 5 })
    changeClassic({ driveCount: 4 })
    await settle()
    expect(storage.record('classic')).toEqual({ ...held.classic, driveCount: 4 })
  })

  test('Undo restores the baseline that a save found', async () => {
    changeNas({ system: 'UNRAID' })
    saveBaseline()
    await settle()
    expect(storage.record('baseline').config.system).toBe('UNRAID')
    useUndoStore.getState().restore()
    await settle()
    expect([storage.record('baseline'), storage.record('nas').bays]).toEqual([
      held.baseline,
      held.nas.bays,
    ])
  })

  test('nothing is written over a record that still cannot be read', async () => {
    storage.fails = (operation) => operation === 'get'
    changeNas({ system: 'UNRAID' })
    saveBaseline()
    await settle()
    expect([storage.record('nas'), storage.record('baseline')]).toEqual([held.nas, held.baseline])
  })
})
