import { LANGUAGES } from '@/lib/i18n/languages'
import { classic, nas, times } from '../support/configs'
import { expect, test } from './support/app'

const ON_NAS = { tab: 'nas', language: 'system' }

async function expectToStay(app, testID, steps, afterEach = () => {}) {
  await app.aimAt(testID)
  const { x, y } = await app.byId(testID).boundingBox()
  for (const taps of steps) {
    await app.tap(taps)
    expect(await app.byId(testID).boundingBox(), taps).toMatchObject({
      x,
      y: expect.closeTo(y, -0.3),
    })
    await afterEach()
  }
}

for (const locale of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 800 } })

    test("Classic's stepper and drives stay under the finger", async ({ app }) => {
      await app.open()
      await expectToStay(app, 'classic-drives-down', [
        'classic-drives-down classic-drives-down',
        'classic-level option-JBOD',
        'classic-level option-RAID50 classic-fix',
        'classic-drives option-24',
      ])
      await expectToStay(app, 'drive-2', ['drive-1', 'drive-2'])
    })

    test('so does the parity stepper, as its badge and the change from a baseline come and go', async ({
      app,
    }) => {
      await app.open({ prefs: ON_NAS, nas: nas('SNAPRAID', times(6, 18)) })
      await app.tap('nas-save')
      await app.byId('pane-first').evaluate((pane) => (pane.scrollTop = 0))
      await expectToStay(app, 'nas-parity-up', [
        ...times(5, 'nas-parity-up'),
        ...times(5, 'nas-parity-down'),
      ])
    })
  })
}

for (const [width, height, largeText] of [
  [667, 375],
  [568, 320],
  [360, 640],
  [844, 390],
  [390, 844, true],
]) {
  test(`at ${width} × ${height}${largeText ? ' with large text' : ''}, + stays put and the fix is in view`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height })
    await app.open({ classic: classic('RAID10', 4) })
    if (largeText) await app.doubleText()
    await page.waitForTimeout(200)
    await expectToStay(app, 'classic-drives-up', times(8, 'classic-drives-up'), async () => {
      const odd = (await app.byId('classic-drives').innerText()) % 2 === 1
      await expect(app.byId(odd ? 'classic-fix' : 'classic-drives')).toBeInViewport({ ratio: 0.99 })
    })
  })
}

test("at 360 × 640 in German, RAID-Z's fix is in view, however far the pane was scrolled", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 })
  await app.open({ prefs: { tab: 'classic', language: 'de' }, classic: classic('Z2', 12, 8, 2) })
  for (const offset of [0, 600]) {
    await app.byId('pane-first').evaluate((pane, y) => (pane.scrollTop = y), offset)
    await app.tap('classic-drives-up')
    await expect(app.byId('classic-fix')).toBeInViewport({ ratio: 0.99 })
    await app.tap('classic-drives-down')
  }
})

test('Undo is in view after a revert that brings back 26 bays', async ({ app, page }) => {
  page.on('dialog', (dialog) => dialog.accept())
  await app.open({ prefs: ON_NAS, nas: nas('UNRAID', times(30, 8)) })
  await app.tap('nas-save nas-bays option-4 nas-revert')
  await expect(app.byId('bay-29')).toBeAttached()
  await expect(app.byId('nas-undo')).toBeInViewport({ ratio: 0.99 })
})

test('after Try it or a Compare row, the new result is pinned with its system', async ({ app }) => {
  await app.open({ prefs: ON_NAS })
  await app.byId('nas-save').scrollIntoViewIfNeeded()
  await app.tap('nas-upgrade')
  await app.expectText('nas-pinned', /^Synology SHR · 20 TB of 28 TB/)
  await app.tap('nas-compare compare-BTRFS_RAID1')
  await app.expectText('nas-pinned', /^Btrfs RAID1 · 14 TB of 28 TB/)
  await expect(app.byId('nas-pinned')).toBeInViewport({ ratio: 1 })
})

for (const [records, badge, card] of [
  [{ classic: classic('RAID50', 6, 8, 2) }, 'classic-caution', 'rebuild-risk'],
  [{ prefs: ON_NAS, nas: nas('SNAPRAID', times(11, 4)) }, 'nas-caution', 'snapraid-advice'],
]) {
  test(`a tap on ${badge} goes to its card`, async ({ app }) => {
    await app.open(records)
    await expect(app.byId(card)).not.toBeInViewport({ ratio: 0.9 })
    await app.tap(badge)
    await expect(app.byId(card)).toBeInViewport({ ratio: 0.99 })
    await expect(app.byId(card)).toBeFocused()
  })
}
