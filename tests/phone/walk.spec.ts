import { isDrawing, isScroll, isText, withDescendants } from '../../headless/views'
import { classic, nas } from '../support/configs'
import { expect, PLATFORMS, recordsOf, test, WINDOWS, wordsOn } from './support/phone'
import { kindOf, walker } from './support/walker'

const SEEDS = 12
const STEPS = 100
const STARTS = [
  {},
  { classic: classic('RAID50', 24, 6, 3), nas: nas('SHR2', [4, 8, null, 8, 8]) },
  { classic: classic('Z2', 14), nas: nas('SNAPRAID', [4, 4, 6, 8, 8, 12]) },
]

/** Every prop of everything drawn, without what the navigators keep for themselves. */
function drawing(user) {
  return user.views
    .flatMap((view) => (isText(view) || isDrawing(view) ? withDescendants(view.node) : view))
    .filter(({ name, props }) => !name.startsWith('RNSScreen') && props.testID !== 'held-height')
    .map(({ name, props }) => {
      const set = Object.entries(props).filter(([, value]) => value !== null)
      return `${name} ${JSON.stringify(set.sort())}`
    })
}

/** The views that lie over a point from where they do on the other screen. */
function misplaced(user, fresh) {
  const twins = fresh.views
  return user.views
    .filter(({ box }, index) =>
      Object.keys(box).some((side) => Math.abs(box[side] - twins[index].box[side]) > 1),
    )
    .map(({ name, props, box }) => `${props.testID ?? name} ${JSON.stringify(box)}`)
}

/** What is never stored: failed drives, open folds, Learn's open row, and how far a pane is scrolled. */
function repeatUnstored(user, fresh) {
  for (const { props } of user.views) {
    const { checked, expanded, selected } = props.accessibilityState ?? {}
    if (checked || expanded || selected) fresh.tap(props.testID)
  }
  for (const pane of user.views.filter(isScroll))
    fresh.scroll(pane.props.testID, user.phone.surface.offsetOf(pane))
}

// Sheets and pushed screens are not stored either, so they are compared as they open,
// except Target, which keeps its amount, and an info pane left open on another tab.
const covered = (user) => user.sees('sheet') || user.sees('back')

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`walk ${seed}: the screen is that of a fresh launch on the same records`, async ({
    open,
  }) => {
    const user = await open({ platform: PLATFORMS[seed % 2], records: STARTS[seed % 3] })
    const step = walker(user, seed)
    const kinds = new Set()
    let [fresh, heightHeld] = [null, false]

    for (let steps = 1; steps <= STEPS; steps++) {
      const { window } = user.phone.device
      const used = step()
      const after = `step ${steps}, after ${used}`
      if (used) kinds.add(kindOf(used))
      expect(wordsOn(user), after).not.toMatch(/NaN|undefined|null\b|Infinity|{{|<b>/)
      // NAS's result card does not shrink under a stepper, until the window changes.
      heightHeld = window === user.phone.device.window && (heightHeld || user.sees('nas-usable'))

      if (covered(user) || user.sees('nas-undo')) {
        if (fresh && used && covered(user) && !/^(classic-target|tab-)/.test(used)) {
          fresh.tap(used)
          expect(wordsOn(user), after).toBe(wordsOn(fresh))
        }
        fresh = null
        continue
      }
      fresh = await open({ ...user.phone.device, records: recordsOf(user) })
      repeatUnstored(user, fresh)
      expect(drawing(user), after).toEqual(drawing(fresh))
      if (!heightHeld || !user.sees('nas-usable')) expect(misplaced(user, fresh), after).toEqual([])
    }
    expect(kinds.size).toBeGreaterThan(15)
  })
}

// These turns keep the number of panes, so every card stays mounted with whatever it measured.
for (const tab of ['classic', 'nas']) {
  for (const size of ['small', 'tablet']) {
    test(`${tab}, ${size}: no height outlasts a rotation`, async ({ open }) => {
      const records = { classic: classic('Z1', 14), nas: nas('SHR2', [4, 8, 8, 8]) }
      const user = await open({ window: WINDOWS[size], fontScale: 2, records })
      user.tap(`tab-${tab}`)
      user.phone.change({ window: WINDOWS[`${size}OnItsSide`] })
      const fresh = await open({ ...user.phone.device, records: recordsOf(user) })
      expect(misplaced(user, fresh)).toEqual([])
    })
  }
}
