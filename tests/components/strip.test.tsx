import { act, screen } from '@testing-library/react-native'
import { calculateClassic, geometryOf } from '@/engine'
import DriveStrip from '@/components/classic/strip/DriveStrip'
import { PALETTES } from '@/lib/theme/palette'
import { changeClassic } from '@/stores/classicStore'
import { restoreAllDrives } from '@/stores/failedDrivesStore'
import { useFoldsStore } from '@/stores/foldsStore'
import { classic } from '../support/configs'
import { byId, isShown, patternOf, show, spokenAs, tap, textOf } from '../support/screen'

const { light } = PALETTES
const strip = (config) => (
  <DriveStrip
    config={config}
    geometry={geometryOf(config)}
    segments={calculateClassic(config).segments}
  />
)
const tiles = () => screen.getAllByTestId(/^(drive|spare)-\d/)
const captions = () =>
  screen.queryAllByText(/^Group \d+$|^Hot spares$/, { includeHiddenElements: true }).map(textOf)

function showStrip(config) {
  act(() => {
    restoreAllDrives()
    useFoldsStore.setState({ odds: false })
    changeClassic(config)
  })
  return show(strip(config))
}

test('groups and spares are captioned, numbered, patterned and spoken', async () => {
  await showStrip({ ...classic('RAID50', 6, 0.96, 2), spareCount: 1 })
  expect(textOf(screen.getByRole('heading'))).toBe('7 drives')
  expect(captions()).toEqual(['Group 1', 'Group 2', 'Hot spares'])
  expect(tiles().map(textOf).join('')).toBe('1231231')
  expect(tiles().map(patternOf).join(' ')).toBe('solid solid dots solid solid dots hatch')
  expect(['drive-4', 'drive-6', 'spare-1'].map(spokenAs)).toEqual([
    'Drive 1 of group 2, 960 GB, data',
    'Drive 3 of group 2, 960 GB, parity',
    'Hot spare 1, 960 GB',
  ])
  expect(screen.getAllByRole('switch')).toHaveLength(6)
  expect(textOf('role-key')).toBe('data|parity, spread over its group|spare')
})

test('one group has no caption and no odds', async () => {
  await showStrip(classic('RAID6', 5))
  expect([captions(), isShown('odds-more'), spokenAs('drive-5')]).toEqual([
    [],
    false,
    'Drive 5, 8 TB, parity',
  ])
  expect(textOf('role-key')).toBe('data|parity, spread over all drives')
})

test("pairs have no captions, and their tiles show the pair's number", async () => {
  await showStrip(classic('RAID10', 6))
  expect([captions(), patternOf(byId('drive-2'))]).toEqual([[], 'stripes'])
  expect([tiles().map(textOf).join(''), spokenAs('drive-5')]).toEqual([
    '112233',
    'Drive 1 of group 3, 8 TB, data',
  ])
})

test('the odds are one row that opens on a tap, and stays as it was left', async () => {
  await showStrip(classic('RAID10', 24))
  expect([textOf('odds-more'), isShown('odds')]).toEqual(['Odds if several drives fail', false])
  await tap('odds-more')
  await show(strip(classic('RAID10', 24)))
  expect(byId('odds-more')).toBeExpanded()
  expect(textOf('odds')).toMatch(
    /^1 failed\|100%\|2 failed\|95\.7%.*\|12 failed\|0\.2%\|.*not a yearly risk\.$/,
  )
})

test('each bar is as long as its odds', async () => {
  await showStrip(classic('RAID10', 6))
  await tap('odds-more')
  expect(textOf('odds')).toContain('1 failed|100%|2 failed|80%|3 failed|40%')
  const bars = screen.getAllByTestId('odds-bar')
  ;['100%', '80%', '40%'].forEach((width, place) => expect(bars[place]).toHaveStyle({ width }))
})

test('a failed drive is crossed and dashed, and solid again once it is restored', async () => {
  await showStrip(classic('RAID6', 5))
  expect(textOf('array-status')).toBe('Tap a drive to simulate a failure')
  await tap('drive-2')
  expect([textOf('drive-2'), textOf('array-status')]).toEqual(['×', 'Degraded, still running'])
  expect(byId('array-status')).toHaveStyle({ color: light.caution })
  expect(byId('drive-2')).toBeChecked()
  expect(byId('drive-2')).toHaveStyle({ borderStyle: 'dashed', borderColor: light.error })

  await tap('array-reset')
  expect([textOf('drive-2'), isShown('array-outlook')]).toEqual(['2', false])
  expect(byId('drive-2')).toHaveStyle({ borderStyle: 'solid', borderColor: light.data })
})

test('a lost group is marked, and no other', async () => {
  await showStrip(classic('RAID50', 9, 8, 3))
  await tap('drive-1 drive-4 drive-5')
  expect(textOf('array-status')).toBe('Data lost')
  expect(byId('array-status')).toHaveStyle({ color: light.error })
  expect(byId('drive-6')).toHaveStyle({ backgroundColor: light.error })
  expect(byId('drive-1')).toHaveStyle({ backgroundColor: light['error-tint'] })
  expect(spokenAs('drive-6')).toMatch(/This group is lost$/)
  const caption = (text) => screen.getByText(text, { includeHiddenElements: true })
  expect(caption('Group 2')).toHaveStyle({ color: light.error })
  expect(caption('Group 1')).toHaveStyle({ color: light.secondary })
})

test.each([
  [classic('RAID6', 5), 'drive-1', 'The array survives one more failure.'],
  [classic('RAID6', 5), 'drive-1 drive-2', 'One more failure loses the array.'],
  [classic('RAID10', 6), 'drive-3', 'The array is lost if 1 particular drive fails next.'],
  [
    classic('RAID50', 8, 8, 2),
    'drive-1',
    'The array is lost if one of 3 particular drives fails next.',
  ],
  [classic('RAID10', 6), 'drive-3 drive-4', 'Group 2 is lost, and with it the whole array.'],
  [
    classic('RAID10', 6),
    'drive-1 drive-2 drive-5 drive-6',
    'Groups 1, 3 are lost, and with them the whole array.',
  ],
  [classic('RAID0', 3), 'drive-1', 'Everything on the array is lost.'],
  [
    classic('JBOD', 3),
    'drive-1',
    'What was on a failed drive is lost. The others may keep their data.',
  ],
  [classic('JBOD', 2), 'drive-1 drive-2', 'Everything on the array is lost.'],
])('on %j, failing %s', async (config, failed, outlook) => {
  await showStrip(config)
  await tap(failed)
  expect(textOf('array-outlook')).toBe(outlook)
})

test("lost groups are listed with the language's own mark", async () => {
  await showStrip(classic('RAID10', 6))
  await tap('drive-1 drive-2 drive-5 drive-6')
  await show(strip(classic('RAID10', 6)), { device: 'zh-CN' })
  expect(textOf('array-outlook')).toContain('1、3')
})
