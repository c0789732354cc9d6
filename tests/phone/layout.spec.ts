import { LANGUAGES } from '@/lib/i18n/languages'
import { classic, nas, times } from '../support/configs'
import { expect, ON_NAS, PLATFORMS, test, WINDOWS } from './support/phone'

const distinct = (user, side, testIDs) =>
  new Set(testIDs.map((testID) => Math.round(user.frame(testID)[side] / 4))).size
const footOf = (user, testID) => user.frame(testID).y + user.frame(testID).height

for (const platform of PLATFORMS) {
  test(`${platform}: the size field, its units and its button are one row, just above the keyboard`, async ({
    open,
  }) => {
    const user = await open({ platform })
    user.tap('classic-size custom-size')
    expect(distinct(user, 'y', ['custom-size', 'custom-size-apply'])).toBe(1)
    expect(WINDOWS.phone.height - WINDOWS.phone.keyboard - footOf(user, 'custom-size')).toBeCloseTo(
      12,
      0,
    )

    const button = user.frame('custom-size-apply')
    user.type('custom-size', '1.818')
    expect([user.hasInView('size-suggestion'), user.frame('custom-size-apply').y]).toEqual([
      true,
      expect.closeTo(button.y, 0),
    ])
  })

  for (const [size, rows] of [
    ['phone', ['9x30', '10x26', '11x24', '12x20']],
    ['phoneOnItsSide', ['9x30']],
  ]) {
    test(`${platform}, ${size}: Target's controls and first rows stay in view above the keyboard`, async ({
      open,
    }) => {
      const user = await open({
        platform,
        window: WINDOWS[size],
        records: { classic: classic('RAID6', 4) },
      })
      user.tap('classic-target')
      user.type('target-amount', '200')
      const wanted = [
        'target-amount',
        'target-headroom',
        'unit-TiB',
        ...rows.map((row) => `target-${row}`),
      ]
      expect(wanted.filter((testID) => !user.hasInView(testID))).toEqual([])
    })
  }
}

for (const [size, rawBeside] of [
  ['narrow', false],
  ['phone', true],
]) {
  test(`${size}: on 24 × 15.36 TB, the TiB line is right under Usable`, async ({ open }) => {
    const user = await open({
      window: WINDOWS[size],
      records: { classic: classic('RAID6', 24, 15.36) },
    })
    const [usable, tib, raw] = ['usable', 'tib', 'raw'].map((name) => user.frame(`classic-${name}`))
    expect(tib.y - usable.y - usable.height).toBeLessThan(20)
    expect([raw.x > usable.x, raw.y > tib.y]).toEqual([rawBeside, !rawBeside])
  })
}

test('at 320 pt, bays of 15.36 TB and of 4 TB stand in even columns', async ({ open }) => {
  const sizes = [15.36, 4, 4, 15.36, 15.36, 4, 4, 4, 15.36]
  const user = await open({
    window: WINDOWS.tiny,
    records: { prefs: ON_NAS, nas: nas('SHR', sizes) },
  })
  const bays = sizes.map((_, bay) => `bay-${bay}`)
  expect(['x', 'y', 'width'].map((side) => distinct(user, side, bays))).toEqual([3, 3, 1])
})

for (const locale of LANGUAGES) {
  test(`${locale}: at 320 pt, RAID 60's dock is two rows`, async ({ open }) => {
    const user = await open({
      locale,
      window: WINDOWS.tiny,
      records: { classic: classic('RAID60', 24, 15.36, 2) },
    })
    expect(
      distinct(
        user,
        'y',
        ['level', 'size', 'groups', 'spares'].map((name) => `classic-${name}`),
      ),
    ).toBe(2)
    expect(user.frame('classic-inputs').height).toBeLessThan(140)
  })
}

for (const [size, fontScale, docked] of [
  ['phone', 1, true],
  ['smallOnItsSide', 1, true],
  ['tiny', 1.353, false],
  ['phone', 3.571, false],
]) {
  test(`${size}, text × ${fontScale}: the inputs ${docked ? 'are docked' : 'scroll, and the answer is pinned'}`, async ({
    open,
  }) => {
    const user = await open({
      window: WINDOWS[size],
      fontScale,
      records: { classic: classic('Z2', 24, 8, 2) },
    })
    expect([user.hasInView('classic-spares'), user.sees('classic-pinned')]).toEqual([
      docked,
      !docked,
    ])
    user.tap('classic-level option-JBOD')
    user.scroll('pane-first', 0)
    expect(user.sees('classic-pinned')).toBe(!docked)
  })
}

test('the answer is pinned only once it has scrolled away', async ({ open }) => {
  const user = await open({ window: WINDOWS.tiny, records: { classic: classic('RAID10', 6) } })
  user.scroll('pane-first', 60)
  expect(user.sees('classic-pinned')).toBe(false)
  user.scroll('pane-first', 130)
  expect(user.read('classic-pinned')).toBe('24 TB of 48 TB · 50%')
})

test("scrolled to SnapRAID's eleven bays on a small phone, the pinned line holds the caution", async ({
  open,
}) => {
  const user = await open({
    window: WINDOWS.small,
    records: { prefs: ON_NAS, nas: nas('SNAPRAID', times(11, 4)) },
  })
  user.aimAt('bay-10')
  expect(user.read('nas-pinned')).toBe('SnapRAID · 40 TB of 44 TB · 90.9%\nMore parity advised')
  expect(user.hasInView('nas-pinned')).toBe(true)
})

test('a rotation keeps what was typed, though the field moves into the scroll', async ({
  open,
}) => {
  const user = await open({ fontScale: 1.353 })
  user.tap('classic-size')
  user.type('custom-size', '7.6')
  user.phone.change({ window: WINDOWS.phoneOnItsSide })
  user.tap('custom-size-apply')
  expect(user.read('classic-size')).toBe('7.6 TB')
})

test('an info sheet keeps its place through a rotation, and opens anew at its top', async ({
  open,
}) => {
  const user = await open({ window: WINDOWS.small })
  user.tap('tab-learn learn-Z2')
  user.scroll('pane-first', user.frame('ratings').y - 150)
  for (const window of [WINDOWS.phoneOnItsSide, WINDOWS.small]) {
    user.phone.change({ window })
    expect(user.frame('ratings').y).toBeGreaterThan(50)
    expect(user.frame('ratings').y).toBeLessThan(250)
  }
  user.tap('back learn-Z2')
  expect(user.hasInView('info-sheet')).toBe(true)
})

for (const size of ['phone', 'unfolded']) {
  for (const [tab, opener, button] of [
    ['classic', 'classic-info', 'back'],
    ['nas', 'nas-info', 'back'],
    ['nas', 'nas-compare', 'back'],
    ['classic', 'classic-level', 'sheet-close'],
  ]) {
    test(`${size}: Android's Back, and its own button, close what ${opener} opened`, async ({
      open,
    }) => {
      const user = await open({ platform: 'android', window: WINDOWS[size] })
      user.tap(`tab-${tab}`)
      for (const close of [() => user.goBack(), () => user.tap(button)]) {
        user.tap(opener)
        expect(user.sees(opener)).toBe(false)
        close()
        expect(user.sees(opener)).toBe(true)
      }
    })
  }
}
