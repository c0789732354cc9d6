import { fireEvent, screen } from '@testing-library/react-native'
import { classic } from '../support/configs'
import { byId, isChosen, isShown, launch, settle, textOf, tap, wait } from '../support/phone'

const launchWith = (...setup) => launch({ records: { classic: classic(...setup) } })

async function typeSize(text) {
  fireEvent.changeText(byId('custom-size'), text)
  fireEvent(byId('custom-size'), 'submitEditing')
  await settle()
}

test('RAID-Z shows both ZFS figures, and the working that leads to them', async () => {
  await launchWith('Z2', 8)
  expect(byId('classic-zfs')).toHaveTextContent('42.29 TiB')
  expect(byId('classic-openzfs')).toHaveTextContent('41.25 TiB')
  expect(textOf('working')).toMatch(
    /64 TB.*−16 TB.*48 TB.*43.66 TiB.*42.29 TiB.*71.1%.*41.25 TiB.*117 GiB/,
  )
})

test('a typed size is applied, or refused with its cause while the last good size stays', async () => {
  await launch()
  await tap('classic-size')
  await typeSize('7,68 tb')
  expect(byId('classic-usable')).toHaveTextContent('23.04 TB')

  await tap('classic-size')
  expect(byId('custom-size')).toHaveDisplayValue('7.68')
  await typeSize('600 GB')
  expect(byId('custom-size-error')).toHaveTextContent(/in TB, from 0.1 to 100 TB.*entered as 0.6/)
  expect(byId('custom-size')).toHaveDisplayValue('600 GB')
  await tap('sheet-close')
  expect(byId('classic-size')).toHaveTextContent('7.68 TB')
})

test('the level picker compares the levels on the current drives', async () => {
  await launchWith('RAID6', 6)
  await tap('classic-level')
  expect(byId('option-RAID50')).toHaveTextContent(
    'RAID 50tolerates 1 to 2 failures · 2 groups32 TB',
  )
  expect(byId('option-RAID60')).toHaveTextContent(/needs at least 8 drives/)
  expect(isChosen('option-RAID6')).toBe(true)
})

test('the groups picker offers the valid splits, or says that there is none', async () => {
  await launchWith('RAID50', 9, 8, 2)
  expect(byId('classic-fix')).toHaveTextContent(/use 3 groups/)
  await tap('classic-groups')
  expect(screen.getAllByTestId(/^option-/)).toEqual([byId('option-3')])
  expect(byId('option-3')).toHaveTextContent(/^3 × 3/)
  await tap('option-3')
  expect(byId('rebuild-risk')).toHaveTextContent(/RAID 60 is safer and would work with 10 drives/)
  expect(isShown('classic-safer')).toBe(false)

  await tap('classic-drives', 'option-7')
  expect(byId('classic-fix')).toHaveTextContent(/use 8 drives as 2 × 4/)
  await tap('classic-groups')
  expect(byId('no-split')).toHaveTextContent(/no valid split of 7 drives/)
})

test('failing drives shows the outcome, changes no figure and is never stored', async () => {
  const storage = await launchWith('RAID10', 6, 4)
  const stored = new Map(storage.items)
  expect(byId('odds')).toHaveTextContent(/1 failure100%2 failures80%3 failures40%/)

  await tap('drive-3')
  expect(byId('array-status')).toHaveTextContent('Still running')
  expect(byId('array-outlook')).toHaveTextContent(/^1 of the other 5 drives/)
  await tap('drive-4')
  expect(byId('array-status')).toHaveTextContent('Data lost in group 2')
  expect(byId('classic-usable')).toHaveTextContent('12 TB')
  await tap('drive-4')
  expect(byId('array-status')).toHaveTextContent('Still running')
  expect(storage.items).toEqual(stored)

  await tap('array-reset')
  expect(byId('drive-3')).not.toBeChecked()
  await tap('drive-3', 'classic-size', 'option-6')
  expect(byId('drive-3')).not.toBeChecked()
})

test.each([
  ['RAID0', 3, /loses everything/, /Everything on the array is lost/],
  ['JBOD', 3, /may keep their data/, /may keep their data/],
  ['JBOD', 1, /loses everything/, /Everything on the array is lost/],
])('%s on %i says what one failure costs', async (level, drives, note, outlook) => {
  await launchWith(level, drives)
  await tap('drive-1')
  expect(byId('classic-failures')).toHaveTextContent(note)
  expect(byId('array-outlook')).toHaveTextContent(outlook)
})

test('a held stepper repeats until it is released or reaches its limit', async () => {
  await launch()
  const hold = async (steps) => {
    fireEvent(byId('classic-drives-up'), 'longPress')
    for (let step = 0; step < steps; step++) await wait(110)
  }
  await hold(3)
  fireEvent(byId('classic-drives-up'), 'pressOut')
  await wait(1000)
  expect(byId('classic-drives')).toHaveTextContent('8')

  await hold(20)
  await tap('classic-drives-down')
  await wait(1000)
  expect(byId('classic-drives')).toHaveTextContent('23')
})
