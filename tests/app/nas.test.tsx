import { act, fireEvent } from '@testing-library/react-native'
import { Alert } from 'react-native'
import { nas, sizesOf, times } from '../support/configs'
import { byId, isShown, launch, ON_NAS, relaunch, tap, wait } from '../support/phone'

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {})
const accept = () => act(async () => alert.mock.lastCall[2][1].onPress())
const launchWith = (...setup) => launch({ records: { prefs: ON_NAS, nas: nas(...setup) } })

test('fewer bays take an empty bay first, then ask before a drive goes', async () => {
  const storage = await launchWith('SHR', [4, null, 6, 8])
  await tap('nas-bays-down')
  expect(alert).not.toHaveBeenCalled()

  await tap('nas-bays-down')
  expect(alert.mock.lastCall.slice(0, 2)).toEqual(['Remove 1 drive?', 'Bay 3: 8 TB'])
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
  expect(byId('nas-error')).toHaveTextContent(/allows at most 12 bays/)
  expect(byId('nas-bays')).toHaveTextContent('14')
  expect(byId('nas-save')).toBeDisabled()

  await tap('nas-fix')
  expect(alert.mock.calls.map((call) => call[1])).toEqual(['Bay 13: 6 TB\nBay 14: 8 TB'])
  await accept()
  expect(byId('nas-usable')).toHaveTextContent('44 TB')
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
