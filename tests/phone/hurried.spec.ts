import { LANGUAGES } from '@/lib/i18n/languages'
import { classic, nas, times } from '../support/configs'
import { expect, ON_NAS, recordsOf, test, WINDOWS, wordsOn } from './support/phone'

function tapQuickly(user, testID, count, gapMs = 150) {
  const spot = user.aimAt(testID)
  for (let tap = 0; tap < count; tap++) {
    user.press(spot)
    user.phone.wait(gapMs)
  }
  user.phone.wait()
}

function expectToStay(user, testID, steps, afterEach = () => {}) {
  const { x, y } = user.aimAt(testID)
  for (const taps of steps) {
    user.tap(taps)
    expect(user.middleOf(testID), taps).toEqual({
      x: expect.closeTo(x, -0.3),
      y: expect.closeTo(y, -0.3),
    })
    afterEach()
  }
}

for (const [before, testID] of [
  ['', 'classic-level'],
  ['', 'classic-size'],
  ['', 'classic-drives'],
  ['classic-size', 'option-30'],
  ['classic-level option-RAID60', 'classic-fix'],
  ['tab-nas', 'bay-1'],
  ['tab-nas', 'nas-upgrade'],
  ['tab-nas nas-save', 'nas-clear'],
  ['tab-nas nas-save nas-compare', 'compare-SYN_RAID6'],
]) {
  test(`two or three quick taps on ${testID} do what one does`, async ({ open }) => {
    const outcomes = []
    for (const count of [0, 1, 2, 3]) {
      const user = await open({})
      user.tap(before)
      tapQuickly(user, testID, count)
      outcomes.push(wordsOn(user))
    }
    const [none, once, ...more] = outcomes
    expect(once).not.toBe(none)
    expect(more).toEqual([once, once])
  })
}

test('quick taps on a stepper and on a drive all count', async ({ open }) => {
  const user = await open({})
  tapQuickly(user, 'classic-drives-up', 3)
  tapQuickly(user, 'drive-1', 2)
  expect([user.read('classic-drives'), user.read('drive-1')]).toEqual(['7', '1'])
})

test('a control dims while it is held, with no redraw, and stays dim if that disables it', async ({
  open,
}) => {
  const user = await open({ records: { classic: classic('RAID6', 22) } })
  const { phone } = user
  const opacity = ({ tag, props } = user.find('classic-drives-up')) =>
    phone.opacities.get(tag) ?? props.opacity
  const drawn = phone.surface.mounted
  user.press(user.aimAt('classic-drives-up'), () => {
    expect([opacity(), phone.surface.mounted === drawn]).toEqual([0.6, true])
  })
  phone.wait()
  expect(opacity()).toBe(1)
  user.tap('classic-drives-up')
  expect(opacity()).toBe(0.35)
})

for (const opening of [
  'classic-level',
  'classic-size',
  'classic-target',
  'tab-nas bay-0',
  'tab-nas nas-system',
  'tab-learn learn-language',
]) {
  test(`on its side, the arrows of ${opening} scroll the list, and pick nothing once they have gone`, async ({
    open,
  }) => {
    const user = await open({ window: WINDOWS.phoneOnItsSide })
    user.tap(opening)
    const records = recordsOf(user)
    for (const [arrow, other] of [
      ['more-below', 'more-above'],
      ['more-above', 'more-below'],
    ]) {
      tapQuickly(user, arrow, 8, 500)
      expect([user.sees(arrow), user.sees(other), recordsOf(user)]).toEqual([false, true, records])
    }
  })
}

test('a long picker opens on its chosen row', async ({ open }) => {
  const user = await open({
    window: WINDOWS.phoneOnItsSide,
    records: { prefs: { tab: 'learn', language: 'ru' } },
  })
  user.tap('learn-language')
  expect([user.hasInView('option-ru'), user.hasInView('option-en')]).toEqual([true, false])
})

test('in two panes, a scrolled stepper stays under the finger through invalid counts', async ({
  open,
}) => {
  const user = await open({
    window: WINDOWS.phoneOnItsSide,
    records: { classic: classic('RAID10', 6) },
  })
  user.scroll('pane-first', 70)
  tapQuickly(user, 'classic-drives-up', 4, 500)
  expect(recordsOf(user).classic).toEqual(classic('RAID10', 10))
})

for (const locale of LANGUAGES) {
  test(`${locale}: Classic's stepper and drives stay under the finger`, async ({ open }) => {
    for (const window of [WINDOWS.narrow, WINDOWS.phone]) {
      const user = await open({ locale, window })
      expectToStay(user, 'classic-drives-down', [
        'classic-drives-down classic-drives-down',
        'classic-level option-JBOD',
        'classic-level option-RAID50 classic-fix',
        'classic-drives option-24',
      ])
      expectToStay(user, 'drive-2', ['drive-1', 'drive-2'])
    }
  })

  test(`${locale}: so does the parity stepper, as its badge and the change from a baseline come and go`, async ({
    open,
  }) => {
    const user = await open({
      locale,
      platform: 'android',
      window: WINDOWS.narrow,
      records: { prefs: ON_NAS, nas: nas('SNAPRAID', times(6, 18)) },
    })
    user.tap('nas-save')
    user.scroll('pane-first', 0)
    expectToStay(user, 'nas-parity-up', [
      ...times(5, 'nas-parity-up'),
      ...times(5, 'nas-parity-down'),
    ])
  })
}

for (const [size, fontScale] of [
  ['smallOnItsSide', 1],
  ['smallOnItsSide', 1.118],
  ['tiny', 1],
  ['phoneOnItsSide', 1],
  ['phone', 2.143],
]) {
  test(`${size}, text × ${fontScale}: + stays put and the fix is in view`, async ({ open }) => {
    const user = await open({
      window: WINDOWS[size],
      fontScale,
      records: { classic: classic('RAID10', 4) },
    })
    expectToStay(user, 'classic-drives-up', times(8, 'classic-drives-up'), () => {
      expect(
        user.hasInView(user.read('classic-drives') % 2 ? 'classic-fix' : 'classic-drives'),
      ).toBe(true)
    })
  })
}

test('Undo is in view after a revert that brings back 26 bays', async ({ open }) => {
  const user = await open({ records: { prefs: ON_NAS, nas: nas('UNRAID', times(30, 8)) } })
  user.tap('nas-save nas-bays option-4')
  user.answer(true)
  expect(user.sees('bay-29')).toBe(false)
  user.tap('nas-revert')
  expect([user.sees('bay-29'), user.hasInView('nas-undo')]).toEqual([true, true])
})

test('after Try it, its Undo and the new result are in view', async ({ open }) => {
  const user = await open({ records: { prefs: ON_NAS } })
  user.tap('nas-upgrade')
  expect(user.read('nas-pinned')).toMatch(/^Synology SHR · 20 TB of 28 TB/)
  expect(user.hasInView('nas-undo')).toBe(true)
})
