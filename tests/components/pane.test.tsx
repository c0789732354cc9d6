import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native'
import InfoPane from '@/components/learn/InfoPane'
import CautionBadge from '@/components/result/CautionBadge'
import NeverShorter from '@/components/ui/NeverShorter'
import Notice from '@/components/ui/Notice'
import Pane from '@/components/ui/panes/Pane'
import ResultsPane from '@/components/ui/panes/ResultsPane'
import StayPut from '@/components/ui/panes/StayPut'
import { byId, isShown, layOut, scrollTo, show, tap, wait } from '../support/screen'

const scrolledTo = () => ScrollView.prototype.scrollTo.mock.calls.map(([{ y }]) => y)

/** A pane from 100 to 600 on the screen, scrolled by 50, with its card at `tops` in turn. */
function placeCardAt(...tops) {
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({
    getBoundingClientRect: () => ({ top: 100, bottom: 600 }),
  })
  View.prototype.getBoundingClientRect = function () {
    if (this.props.style?.paddingBottom === 16) return { top: 50 }
    const top = tops.length > 1 ? tops.shift() : tops[0]
    return { top, bottom: top + 120 }
  }
}

test('the pinned line shows once the figures have scrolled away, however tall the title', async () => {
  await show(<ResultsPane title={<View testID="title" />} pinned={<View testID="pinned" />} />)
  layOut(byId('title'), { height: 100 })
  const pinnedAt = (offset) => {
    scrollTo(byId('pane-first'), offset, 2000)
    return isShown('pinned')
  }
  expect([120, 150, 900, 0].map(pinnedAt)).toEqual([false, true, true, false])
  expect(byId('pane-first').props.scrollEventThrottle).toBeLessThan(17)
})

test.each([
  [900, [478]],
  [300, []],
])(
  'a badge scrolls just far enough to show its caution at %i, and gives it the focus',
  async (top, scrolls) => {
    await show(
      <Pane>
        <CautionBadge code="WIDE_RAIDZ" testID="badge" />
        <Notice tone="caution" title="Wide" body="" landmark="WIDE_RAIDZ" testID="notice" />
      </Pane>,
    )
    placeCardAt(top)
    await tap('badge')
    expect(scrolledTo()).toEqual(scrolls)
    expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props.testID).toBe('notice')
  },
)

test.each([
  ['pushed down', [300, 340], [90]],
  ['pulled up', [300, 280], [30]],
  ['not moved', [300, 300], []],
  ['below the screen', [700, 740], []],
])('controls that are %s', async (_name, tops, scrolls) => {
  const pane = (through) => (
    <Pane>
      <StayPut through={through} />
    </Pane>
  )
  await show(pane(1))
  placeCardAt(...tops)
  screen.rerender(pane(2))
  expect(scrolledTo()).toEqual(scrolls)

  // Android needs the scroll again, once the new content is mounted.
  await wait(100)
  expect(scrolledTo()).toEqual(Platform.OS === 'android' ? [...scrolls, ...scrolls] : scrolls)
})

test('a card that must not shrink keeps its greatest height, until it is released', async () => {
  await show(<NeverShorter until="a" />)
  for (const height of [200, 240, 180])
    layOut(
      screen.root.find((node) => node.type === 'View' && node.props.onLayout),
      { height },
    )
  expect(screen.root).toHaveStyle({ minHeight: 240 })
  screen.rerender(<NeverShorter until="b" />)
  expect(screen.root).toHaveStyle({ minHeight: undefined })
})

test('an info sheet that is drawn anew returns to the same share of its height', async () => {
  await show(<InfoPane topic="Z2" onBack={() => {}} />)
  fireEvent(byId('pane-first'), 'contentSizeChange', 390, 1000)
  scrollTo(byId('pane-first'), 400, 1000)
  scrollTo(byId('pane-first'), 100, 700)

  await show(<InfoPane topic="Z2" />)
  fireEvent(byId('pane-second'), 'contentSizeChange', 390, 1500)
  expect(scrolledTo()).toEqual([0, 600])
})
