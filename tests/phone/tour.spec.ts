import { LANGUAGES } from '@/lib/i18n/languages'
import { PALETTES } from '@/lib/theme/palette'
import { isDrawing, isText, withDescendants } from '../../headless/views'
import { tour, TOUR_RECORDS } from '../support/tour'
import { layoutFaults } from './support/layoutFaults'
import { expect, PLATFORMS, test, WINDOWS } from './support/phone'

// Android's text stops at twice its size.
const DEVICES = [
  ['ios', 'tiny', [1, 1.24, 2.143, 3.571]],
  ['ios', 'phone', [1, 1.353, 1.8, 3.571]],
  ['ios', 'phoneOnItsSide', [1, 1.353, 3.571]],
  ['ios', 'smallOnItsSide', [1, 2.643]],
  ['ios', 'tablet', [1, 3.571]],
  ['android', 'narrow', [1.3, 2]],
  ['android', 'folded', [1.5]],
  ['android', 'unfolded', [1, 2]],
]
const TOURS = [
  ...DEVICES.flatMap(([platform, size, scales]) =>
    scales.flatMap((scale) =>
      ['en', 'de', 'ru', 'ja'].map((locale) => [platform, size, scale, locale]),
    ),
  ),
  ...LANGUAGES.map((locale) => ['android', 'narrow', 1, locale]),
]

for (const [platform, size, fontScale, locale] of TOURS) {
  test(`${platform}, ${size}, text × ${fontScale}, ${locale}`, async ({ open }) => {
    const user = await open({
      platform,
      window: WINDOWS[size],
      fontScale,
      locale,
      records: TOUR_RECORDS,
    })
    await tour(user, (stop) => expect.soft(layoutFaults(user), stop).toEqual([]))
  })
}

test('the layout check sees each kind of fault', async ({ open }) => {
  const user = await open({ window: WINDOWS.phoneOnItsSide })
  const plant = (testID, box) => Object.assign(user.find(testID).box, box)
  plant('classic-raw', { x: -120 })
  plant('classic-tib', { width: 20 })
  plant('drive-1', { height: 30 })
  plant('tab-classic', { x: -60 })
  plant('pane-first', { height: 10 })
  plant('classic-info', { x: 330 })
  expect(new Set(layoutFaults(user).map((fault) => fault.split(/:| "/)[0]))).toEqual(
    new Set([
      'spills',
      'overlaps',
      'breaks',
      'loses its last line',
      'too small to tap',
      'under a notch',
      'on the fold',
      'no room to scroll',
    ]),
  )
})

/** Native colours are numbers, with the alpha first. */
function coloursOn(user) {
  const nodes = user.views.flatMap((view) =>
    isText(view) || isDrawing(view) ? withDescendants(view.node) : view,
  )
  return nodes
    .filter(({ name }) => !name.includes('HeaderConfig'))
    .flatMap(({ props }) => [
      props.color,
      props.backgroundColor,
      props.borderColor,
      props.stroke?.payload,
    ])
    .filter(Boolean)
    .map((colour) => (colour >>> 0).toString(16).replace(/(?:ff|(..))(.*)/, '#$2$1'))
}

for (const platform of PLATFORMS) {
  test(`${platform}: once it is dark, every colour is of the dark palette`, async ({ open }) => {
    const user = await open({ platform, records: TOUR_RECORDS })
    expect(user.phone.statusBar).toBe('dark-content')
    user.phone.change({ scheme: 'dark' })
    expect(user.phone.statusBar).toBe('light-content')

    const used = new Set()
    await tour(user, () => coloursOn(user).forEach((colour) => used.add(colour)))
    expect(used).toEqual(new Set(Object.values(PALETTES.dark)))
  })
}
