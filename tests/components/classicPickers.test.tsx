import { act, fireEvent, screen } from '@testing-library/react-native'
import ClassicPicker from '@/components/classic/ClassicPicker'
import { useClassicStore } from '@/stores/classicStore'
import { useTargetStore } from '@/stores/targetStore'
import { classic } from '../support/configs'
import { byId, isChosen, isShown, settle, show, spokenAs, tap, textOf } from '../support/screen'

const onClose = jest.fn()
const setup = useClassicStore.getState
const idsOf = (pattern) => screen.queryAllByTestId(pattern).map(({ props }) => props.testID)

function open(name, config, options) {
  act(() => useClassicStore.setState(config, true))
  return show(<ClassicPicker name={name} onClose={onClose} />, options)
}

test('the level picker compares the levels on the current drives', async () => {
  await open('level', classic('RAID6', 6))
  expect(textOf('sheet')).toMatch(/^Level\|with 6 × 8 TB\|/)
  expect(
    ['RAID0', 'RAID6', 'RAID10', 'RAID50', 'RAID60', 'Z2'].map((level) =>
      textOf(`option-${level}`),
    ),
  ).toEqual([
    'RAID 0\ntolerates no failure|48 TB\nrandom writes 6×',
    'RAID 6\ntolerates 2 failures|32 TB\nrandom writes 1×',
    'RAID 10\ntolerates 1 to 3 failures|24 TB\nrandom writes 3×',
    'RAID 50\ntolerates 1 to 2 failures · 2 groups\nRebuild risk|32 TB\nrandom writes 1.5×',
    'RAID 60\nRAID 60 needs at least 8 drives|—',
    'RAID-Z2\n28.94 TiB in zfs list\ntolerates 2 failures|32 TB\nrandom writes 1×',
  ])
  expect(idsOf(/^option-/).filter(isChosen)).toEqual(['option-RAID6'])
})

test('the groups picker offers the valid splits', async () => {
  await open('groups', classic('Z2', 24, 10, 3))
  expect(idsOf(/^option-/)).toEqual(['option-1', 'option-2', 'option-3', 'option-4', 'option-6'])
  expect(textOf('option-2')).toBe(
    '2 × 12\n166.12 TiB in zfs list\ntolerates 2 to 4 failures|200 TB\nrandom writes 2×',
  )
  expect([textOf('sheet').split('|')[0], isChosen('option-3')]).toEqual(['Groups (vdevs)', true])
  await tap('option-4')
  expect(setup()).toEqual(classic('Z2', 24, 10, 4))
})

test('the groups picker shows the cautions of each split', async () => {
  await open('groups', classic('Z1', 24, 4, 3))
  expect(
    [1, 3, 4].map((groups) => textOf(`option-${groups}`).match(/failures?(.*)\|/s)[1]),
  ).toEqual(['\nLarge rebuild · Very wide group', '\nLarge rebuild', ''])
})

test('the groups picker says when there is no split', async () => {
  await open('groups', classic('RAID50', 7, 8, 2))
  expect(textOf('options')).toMatch(/^RAID 50 has no valid split of 7 drives/)
})

test('the count picker shows the usable space under each count', async () => {
  await open('drives', classic('RAID10', 12, 20))
  expect(textOf('sheet')).toMatch(
    /^Drives\|RAID 10, usable TB with 20 TB drives\|1\|—\|2\|—\|3\|—\|4\|40\|5\|—\|.*\|24\|240$/,
  )
  expect([spokenAs('option-6'), spokenAs('option-7'), isChosen('option-12')]).toEqual([
    '6: 60 TB',
    '7: No result',
    true,
  ])
  await tap('option-6')
  expect(setup().driveCount).toBe(6)
})

test('a count from the grid keeps the groups where they fit, and else regroups', async () => {
  await open('drives', classic('RAID60', 24, 10, 3))
  expect([8, 10, 11, 12, 14, 16].map((count) => textOf(`option-${count}`))).toEqual([
    '8|40',
    '10|60',
    '11|—',
    '12|60',
    '14|100',
    '16|120',
  ])
  await tap('option-16')
  expect(setup()).toEqual(classic('RAID60', 16, 10, 2))
})

test('the spares picker offers none to four', async () => {
  await open('spares', classic('RAID5', 7))
  expect([textOf('options'), isChosen('option-0')]).toEqual(['None|1|2|3|4', true])
  await tap('option-3')
  expect(setup()).toEqual({ ...classic('RAID5', 7), spareCount: 3 })
})

describe('the size picker', () => {
  async function submit(text) {
    fireEvent.changeText(byId('custom-size'), text)
    fireEvent(byId('custom-size'), 'submitEditing')
    await settle()
  }

  test('opens on the list that holds the size, and stays open to change lists', async () => {
    await open('size', classic('RAID5', 4, 7.68))
    expect(['sizes-server', 'option-7.68', 'unit-TB'].map(isChosen)).toEqual([true, true, true])
    expect(textOf('option-0.96')).toBe('960 GB')
    await tap('sizes-common')
    expect([isShown('option-0.96'), onClose.mock.calls.length]).toEqual([false, 0])
    await tap('option-26')
    expect([setup().driveSizeTB, onClose.mock.calls.length]).toEqual([26, 1])
  })

  test('opens on the presets, with a size that no list holds in its field', async () => {
    await open('size', classic('RAID5', 4, 9.796))
    expect(isChosen('sizes-common')).toBe(true)
    expect(byId('custom-size')).toHaveDisplayValue('9.796')
  })

  test('takes TiB by its switch', async () => {
    await open('size', classic('RAID6', 12))
    await tap('unit-TiB')
    await submit('8.909')
    expect([setup().driveSizeTB, onClose.mock.calls.length]).toEqual([9.796, 1])
  })

  test('shows a typed unit on the switch, which then replaces it', async () => {
    await open('size', classic('RAID6', 12))
    fireEvent.changeText(byId('custom-size'), '960 TiB')
    expect(isChosen('unit-TiB')).toBe(true)
    await tap('unit-GB custom-size-apply')
    expect(setup().driveSizeTB).toBe(0.96)
  })

  test.each([
    ['', 'Enter 0.1 to 100 TB.'],
    ['lots', 'That is not a number. Enter 0.1 to 100 TB.'],
    ['1 PB', 'That unit is not TB, GB or TiB. Enter 0.1 to 100 TB.'],
    ['0.05', 'That is too small. Enter 0.1 to 100 TB.'],
    ['122.88 TB', 'That is too large. Enter 0.1 to 100 TB.'],
    ['50 GB', 'That is too small. Enter 100 to 100,000 GB.'],
    ['95 TiB', 'That is too large. Enter 0.091 to 90.949 TiB.'],
    ['122.88', 'That is too large. Enter 0.1 to 100 TB.'],
    ['960', 'That is too large. Enter 0.1 to 100 TB. For 960 GB, choose GB.'],
  ])('refuses %j with its cause, and keeps the text and the size', async (typed, message) => {
    await open('size', classic('RAID6', 12))
    await submit(typed)
    expect([textOf('custom-size-error'), setup().driveSizeTB, onClose.mock.calls.length]).toEqual([
      message,
      8,
      0,
    ])
    expect(byId('custom-size')).toHaveDisplayValue(typed)
  })
})

describe('the target sheet', () => {
  beforeEach(() => useTargetStore.setState(null, true))

  const type = (text) => fireEvent.changeText(byId('target-amount'), text)
  const rows = () =>
    idsOf(/^target-\d/)
      .map((id) => id.slice('target-'.length))
      .join(' ')

  test('lists the fewest drives of each size as the amount is typed, and a tap applies one', async () => {
    await open('target', { ...classic('RAID6', 4), spareCount: 1 })
    expect(textOf('sheet')).toMatch(/^Size to a target\|RAID 6\|/)
    expect(byId('target-amount')).toHaveDisplayValue('16')
    expect([rows(), isChosen('target-4x8')]).toEqual(['4x8 5x6 6x4 8x3 10x2 18x1', true])

    type('200')
    expect(rows()).toBe('9x30 10x26 11x24 12x20 14x18 15x16 17x14 19x12 22x10')
    expect(textOf('target-9x30')).toBe(
      '9 × 30 TB + 1 spare\n10 drives in all · 300 TB raw|210 TB\n190.99 TiB',
    )
    await tap('target-12x20')
    expect(setup()).toEqual({ ...classic('RAID6', 12, 20), spareCount: 1 })
  })

  test('RAID-Z goes by what the pool will show, in both units', async () => {
    await open('target', classic('Z2', 4))
    type('200')
    expect(textOf('target-18x18')).toBe(
      '18 × 18 TB\n2 groups of 9 · 324 TB raw|224.32 TiB\n246.643 TB',
    )
    await tap('unit-TB')
    expect(rows()).toBe('9x30 10x28 11x24 12x22 16x18 18x16 20x14 22x12')
    await tap('target-16x18')
    expect(setup()).toEqual(classic('Z2', 16, 18, 2))
  })

  test('the amount, unit and headroom stay for the next level', async () => {
    await open('target', classic('Z2', 4, 20))
    type('150')
    expect(rows()).toContain('11x20')
    expect(byId('target-headroom')).not.toBeChecked()
    await tap('target-headroom target-16x20')

    await open('target', classic('RAID6', 16, 20))
    expect(byId('target-amount')).toHaveDisplayValue('150')
    expect(byId('target-headroom')).toBeChecked()
    expect([isChosen('unit-TiB'), isShown('target-13x20')]).toEqual([true, true])
  })

  test('opens on the list of the current size, and marks both rebuild cautions', async () => {
    await open('target', classic('RAID5', 4, 3.84))
    type('30')
    expect([isChosen('sizes-server'), rows()]).toEqual([
      true,
      '3x15.36 4x12.8 5x7.68 6x6.4 9x3.84 11x3.2',
    ])
    expect(textOf('target-3x15.36')).toMatch(/\nRebuild risk\|/)
    expect(textOf('target-5x7.68')).toMatch(/\nLarge rebuild\|/)
    await tap('sizes-common')
    expect(rows()).toBe('3x16 4x10 5x8 6x6 9x4 11x3')
  })

  test('a size that neither list holds is offered with both', async () => {
    await open('target', classic('RAID6', 8, 5))
    expect([isChosen('sizes-common'), isChosen('target-8x5')]).toEqual([true, true])
    await tap('sizes-server')
    expect(isChosen('target-8x5')).toBe(true)
  })

  test.each([
    [classic('RAID6', 3), '16', 'TB'],
    [classic('Z2', 8), '41,25', 'TiB'],
    [classic('RAID0', 24, 100), '2.400', 'TB'],
  ])('first opens on the current space: %j', async (config, amount, unit) => {
    await open('target', config, { device: 'de-DE' })
    expect(byId('target-amount')).toHaveDisplayValue(amount)
    expect([isChosen(`unit-${unit}`), rows() !== '']).toEqual([true, true])
  })

  test('out of reach, it names the widest group and what headroom adds', async () => {
    await open('target', classic('RAID5', 4))
    type('300')
    await tap('target-headroom')
    expect(textOf('target-out-of-reach')).toBe(
      'That is out of reach. With 30 TB drives, and no group wider than 12, RAID 5 gives at most 330 TB in this app.\nTo keep 20% free, you need 375 TB.',
    )
  })

  test.each([
    [
      '700',
      'target-out-of-reach',
      'That is out of reach. With 30 TB drives, RAID 6 gives at most 660 TB in this app.',
    ],
    [
      '700 TiB',
      'target-out-of-reach',
      'That is out of reach. With 30 TB drives, RAID 6 gives at most 600.27 TiB in this app.',
    ],
    ['2,401', 'target-amount-error', 'That is too large. Enter 0.1 to 2,400 TB.'],
    ['a lot', 'target-amount-error', 'That is not a number. Enter 0.1 to 2,400 TB.'],
  ])('explains %s, and leaves the setup alone', async (typed, testID, message) => {
    await open('target', classic('RAID6', 4))
    type(typed)
    expect([textOf(testID), rows(), setup()]).toEqual([message, '', classic('RAID6', 4)])
  })
})
