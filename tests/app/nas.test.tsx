import { act, fireEvent } from '@testing-library/react-native'
import { Alert } from 'react-native'
import { calculateNas } from '@/engine'
import { PALETTES } from '@/lib/theme/palette'
import { nas, sizesOf, times } from '../support/configs'
import {
  byId,
  isShown,
  launch,
  ON_NAS,
  relaunch,
  scrollTo,
  tap,
  textOf,
  wait,
} from '../support/phone'

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {})
const accept = () => act(async () => alert.mock.lastCall[2][1].onPress())
const launchWith = (...setup) => launch({ records: { prefs: ON_NAS, nas: nas(...setup) } })

test('fewer bays take an empty bay first, then ask before a drive goes', async () => {
  const storage = await launchWith('SHR', [4, null, 6, 8])
  await tap('nas-bays-down')
  expect(alert).not.toHaveBeenCalled()

  await tap('nas-bays-down')
  expect(alert.mock.lastCall.slice(0, 2)).toEqual(['Remove 1 drive?', 'Bay 3: 8\u00a0TB'])
  expect(sizesOf(storage.record('nas'))).toEqual([4, 6, 8])
  await accept()
  expect(sizesOf(storage.record('nas'))).toEqual([4, 6])
})

test('a held button stops at the last empty bay, and asks at most once', async () => {
  await launchWith('SHR', [4, 4, 4, null, null])
  for (const alerts of [0, 1]) {
    fireEvent(byId('nas-bays-down'), 'longPress')
    for (let step = 0; step < 8; step++) await wait(110)
    expect(byId('nas-bays')).toHaveTextContent('3')
    expect(alert).toHaveBeenCalledTimes(alerts)
  }
})

test('Synology keeps 14 drives until one confirmation lets two go', async () => {
  await launchWith('UNRAID', [...times(12, 4), 6, 8])
  await tap('nas-system', 'option-SHR')
  expect(byId('nas-error')).toHaveTextContent(/handles up to 12 bays/)
  expect(byId('nas-bays')).toHaveTextContent('14')
  expect(byId('nas-save')).toBeDisabled()

  await tap('nas-fix')
  expect(alert.mock.calls.map((call) => call[1])).toEqual(['Bay 13: 6\u00a0TB\nBay 14: 8\u00a0TB'])
  await accept()
  expect(byId('nas-usable')).toHaveTextContent('44 TB')
})

test('a bay offers the drive that lsblk meant', async () => {
  const storage = await launchWith('SHR', [4, 4])
  await tap('bay-1')
  fireEvent.changeText(byId('custom-size'), '7.3T')
  await tap('size-suggestion')
  expect(sizesOf(storage.record('nas'))).toEqual([4, 8])
})

test('too few drives are filled by a fix that says what it adds', async () => {
  await launchWith('RAIDZ2', [8, null])
  expect(byId('nas-fix')).toHaveTextContent(/add 3 drives of 8 TB/)
  await tap('nas-fix')
  expect(byId('nas-usable')).toHaveTextContent('16 TB')
  expect(byId('nas-zfs')).toHaveTextContent('14.10 TiB')
})

test("Unraid shows its own parity limit and leaves SnapRAID's count alone", async () => {
  await launchWith('SNAPRAID', times(8, 4), 4)
  await tap('nas-system', 'option-UNRAID')
  expect(byId('nas-parity')).toHaveTextContent('2')
  await tap('nas-system', 'option-SNAPRAID', 'nas-parity-down')
  expect(byId('nas-parity')).toHaveTextContent('3')
})

test('a baseline outlives a change of system and a relaunch, until it is cleared', async () => {
  const storage = await launchWith('SHR', [4, 4, 8, 8])
  await tap('nas-save', 'nas-system', 'option-SHR2')
  await relaunch({ storage })
  expect(byId('nas-change')).toHaveTextContent('−8 TB usable')

  await tap('bay-0', 'option-empty')
  expect(isShown('nas-change')).toBe(false)
  await tap('nas-revert', 'nas-clear')
  await relaunch({ storage })
  expect(byId('nas-system')).toHaveTextContent('Synology SHR')
  expect(isShown('nas-revert')).toBe(false)
})

test.each([[[4, 6, 10, 10]], [[4, 30, 30]]])(
  'Try it on %j can be undone, until the next change',
  async (sizes) => {
    const storage = await launchWith('SHR', sizes)
    await tap('nas-upgrade')
    expect(sizesOf(storage.record('nas'))).toEqual(sizes.with(0, sizes.at(-1)))
    await tap('nas-undo')
    expect([sizesOf(storage.record('nas')), isShown('nas-undo')]).toEqual([sizes, false])
    await tap('nas-upgrade nas-bays-up')
    expect(isShown('nas-undo')).toBe(false)
  },
)

describe('many bays take few taps', () => {
  test('a 24-bay Unraid of one size takes nine from a first launch, with a question before its drives go', async () => {
    const storage = await launch()
    await tap('tab-nas nas-system option-UNRAID nas-bays option-24 bay-0 fill-all option-18')
    expect([alert.mock.lastCall[0], textOf('nas-usable')]).toEqual(['Replace 3 drives?', '16 TB'])
    await accept()
    expect([textOf('nas-usable'), sizesOf(storage.record('nas'))]).toEqual([
      '414 TB',
      times(24, 18),
    ])
  })

  test('a size can fill the empty bays and leave the others, and Empty is for one bay alone', async () => {
    const storage = await launchWith('SHR', [4, null, 6, null])
    await tap('bay-2 fill-empty')
    expect(isShown('option-empty')).toBe(false)
    await tap('option-12')
    expect(sizesOf(storage.record('nas'))).toEqual([4, 12, 12, 12])
  })

  test("the grid stops at this app's limit, and asks before drives go", async () => {
    const storage = await launchWith('SHR', [4, null, 6, 8, 10])
    await tap('nas-bays')
    expect(textOf('sheet')).toMatch(/This app handles up to 12 bays for Synology SHR\|2\|.*\|12$/)
    await tap('option-2')
    expect(alert.mock.lastCall[0]).toBe('Remove 2 drives?')
    expect(sizesOf(storage.record('nas'))).toHaveLength(5)
    await accept()
    expect(sizesOf(storage.record('nas'))).toEqual([4, 6])
  })
})

describe('with a baseline of SnapRAID and 30 other drives entered since', () => {
  const saved = nas('SNAPRAID', [4, 8, 8, 0.96], 3)
  const entered = nas('UNRAID', times(30, 12), 2)
  let storage
  const held = () => [storage.record('nas'), storage.record('baseline')?.config]

  beforeEach(async () => {
    const baseline = {
      config: saved,
      savedAt: '2027-01-06T09:00:00.000Z',
      result: calculateNas(saved),
    }
    storage = await launch({ records: { prefs: ON_NAS, nas: entered, baseline } })
  })

  test('the card lists the saved drives', () => {
    expect(textOf('baseline')).toBe(
      'Saved: SnapRAID, 0.96 TB usable.\n2 × 8 TB + 1 × 4 TB + 1 × 960 GB',
    )
    expect(isShown('nas-undo')).toBe(false)
  })

  test.each([
    ['nas-revert', 'Undo revert', [saved, saved]],
    ['nas-revert nas-revert nas-save', 'Undo revert', [saved, saved]],
    ['nas-save', 'Undo save', [entered, entered]],
    ['nas-save nas-save', 'Undo save', [entered, entered]],
    ['nas-clear', 'Undo clear', [entered, undefined]],
  ])('%s acts at once, and can be undone', async (taps, label, after) => {
    await tap(taps)
    expect([held(), textOf('nas-undo')]).toEqual([after, label])
    await tap('nas-undo')
    expect([held(), isShown('nas-undo')]).toEqual([[entered, saved], false])
  })

  test('Undo goes with the next change', async () => {
    await tap('nas-revert nas-parity-down')
    expect(isShown('nas-undo')).toBe(false)
  })
})

test('scrolled down, the pinned line names the system that Compare set', async () => {
  await launchWith('SHR', [4, 4, 8, 8])
  scrollTo(byId('pane-first'), 600, 2000)
  await tap('nas-compare compare-SYN_RAID6')
  expect(textOf('nas-pinned')).toBe('Synology RAID 6 · 8 TB of 24 TB · 33.3%')
})

test("the real product's figure goes wherever the formula's does", async () => {
  await launchWith('SHR2', [4, 4, 8, 8])
  await tap('nas-save bay-1 option-8')
  expect(textOf('pane-first')).toContain('|+4 TB usable|Likely ±0 TB on a real NAS|')
  expect(byId('nas-change')).toHaveStyle({ color: PALETTES.light.secondary })

  await tap('nas-save')
  scrollTo(byId('pane-first'), 600, 2000)
  expect([textOf('nas-pinned'), textOf('baseline')]).toEqual([
    'Synology SHR-2 · 12 TB of 28 TB · 42.9%\nLikely 8 TB on a real NAS',
    'Saved: Synology SHR-2, 12 TB usable.\nLikely 8 TB on a real NAS\n3 × 8 TB + 1 × 4 TB',
  ])
})

test.each([
  ['one pane', [390, 844]],
  ['two panes', [1114, 720]],
])('every card is there in %s', async (_name, size) => {
  await launch({ size, records: { prefs: ON_NAS, nas: nas('SNAPRAID', [...times(7, 4), null]) } })
  const cards = [
    'nas-usable',
    'nas-parity',
    'bay-7',
    'nas-drawing',
    'snapraid-advice',
    'upgrade',
    'nas-compare',
    'baseline',
  ]
  expect(cards.filter(isShown)).toEqual(cards)
  await tap(
    'nas-system option-SHR2 nas-bays option-7 bay-0 option-empty bay-1 option-empty bay-2 option-empty bay-3 option-empty',
  )
  expect(['nas-error', 'nas-drawing', 'upgrade'].filter(isShown)).toEqual(['nas-error'])
})
