import { act, fireEvent, render, screen, within } from '@testing-library/react-native'
import { hide } from 'expo-splash-screen'
import { BackHandler, Platform } from 'react-native'
import App from '../../App'
import { classic } from '../support/configs'
import { memoryStorage } from '../support/memoryStorage'
import { byId, isShown, launch, resize, tap, wait } from '../support/phone'

test('rotating keeps failed drives, an open picker and what was typed in it', async () => {
  await launch()
  await tap('drive-2', 'classic-size')
  fireEvent.changeText(byId('custom-size'), '7.6')
  await resize(844, 390)
  expect(byId('custom-size')).toHaveDisplayValue('7.6')
  await tap('sheet-close')
  expect(byId('drive-2')).toBeChecked()
})

test('an info sheet stays open through rotations, beside the results where they fit', async () => {
  const shown = () => ['info-sheet', 'classic-usable', 'classic-level'].filter(isShown)
  await launch()
  await tap('classic-info')
  expect(shown()).toEqual(['info-sheet'])
  await resize(844, 390)
  expect(shown()).toEqual(['info-sheet', 'classic-usable'])
  await tap('classic-safer')
  await resize(390, 844)
  expect(shown()).toEqual(['info-sheet'])
  expect(byId('info-sheet')).toHaveTextContent(/two parity blocks/)
  await tap('back')
  expect(shown()).toEqual(['classic-usable', 'classic-level'])
})

if (Platform.OS === 'android') {
  test('the back button leaves the app from any tab, and that tab is stored', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener')
    const storage = await launch()
    await tap('tab-nas')
    await act(async () => expect(listen.mock.lastCall[1]()).toBe(false))
    expect(storage.record('prefs').tab).toBe('nas')
  })
}

test('from 700 pt the tab bar keeps to the left of the fold', async () => {
  await launch({ size: [699, 720] })
  expect(byId('tab-bar')).not.toHaveStyle({ width: '50%' })
  await resize(700, 720)
  expect(byId('tab-bar')).toHaveStyle({ width: '50%', paddingRight: 24 })
})

test('classes become native styles', async () => {
  await launch()
  expect(byId('classic-usable')).toHaveStyle({
    fontFamily: 'Inter_800ExtraBold',
    fontWeight: undefined,
    fontSize: 40,
    color: '#222222',
  })
  expect(byId('classic-safer')).toHaveStyle({ minHeight: 46, paddingLeft: 12 })
  expect(screen.getByText(/^Switch to/)).toHaveStyle({ color: '#ffffff', fontSize: 14 })
  expect(byId('classic-tib')).toHaveStyle({ lineHeight: expect.closeTo(18, 1) })
})

test('the launch screen stays until the stored inputs are back', async () => {
  await launch()
  hide.mockClear()
  const storage = memoryStorage({ classic: classic('RAID6', 12) })
  const { get } = storage
  storage.get = (key) => new Promise((resolve) => setTimeout(() => resolve(get(key)), 500))
  render(<App storage={storage} />)
  await wait(400)
  expect(screen.toJSON()).toBeNull()
  expect(hide).not.toHaveBeenCalled()
  await wait(100)
  expect(hide).toHaveBeenCalledTimes(1)
  expect(byId('classic-usable')).toHaveTextContent('80 TB')
})

test('the app works with storage that always fails', async () => {
  await launch({ storage: Object.assign(memoryStorage(), { fails: () => true }) })
  await tap('classic-safer')
  expect(byId('classic-usable')).toHaveTextContent('16 TB')
})

test("in two panes, Learn's sheet is still open after a visit to another tab", async () => {
  await launch({ size: [1114, 720] })
  await tap('tab-learn', 'learn-UNRAID', 'tab-nas', 'tab-learn')
  expect(byId('info-sheet')).toHaveTextContent(/Each data drive has its own filesystem/)
})

test.each([
  [
    'classic',
    'classic-target classic-info classic-level working',
    'classic-usable drive-strip ratings rebuild-risk',
  ],
  ['nas', 'nas-info nas-system bay-3 nas-compare baseline', 'nas-usable nas-drawing upgrade'],
  ['learn', 'learn-language basics learn-SHR disclaimers', 'info-sheet ratings'],
])(
  'in two panes, %s has its inputs on the left and its results on the right',
  async (tab, left, right) => {
    await launch({ size: [1114, 720], records: { prefs: { tab, language: 'system' } } })
    const wanted = new RegExp(`^(${`${left} ${right}`.replaceAll(' ', '|')})$`)
    const idsIn = (pane) =>
      within(byId(pane))
        .getAllByTestId(wanted)
        .map(({ props }) => props.testID)
        .join(' ')
    expect([idsIn('pane-first'), idsIn('pane-second')]).toEqual([left, right])
  },
)
