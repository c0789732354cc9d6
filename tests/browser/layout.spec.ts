import { LANGUAGES } from '@/lib/i18n/languages'
import { nas } from '../support/configs'
import { expect, test } from './support/app'
import { layoutFaults } from './support/layoutFaults'
import { tour, TOUR_RECORDS } from '../support/tour'

const SIZES = [
  [320, 640],
  [390, 844],
  [844, 390],
  [768, 1024],
  [1114, 720],
]

async function tourLayouts(app, page, largeText) {
  await app.open(TOUR_RECORDS)
  if (largeText) await app.doubleText()
  await tour(app, async (stop) => expect.soft(await page.evaluate(layoutFaults), stop).toEqual([]))
}

for (const locale of ['en-US', 'de-DE', 'ru-RU', 'ja-JP']) {
  test.describe(locale, () => {
    test.use({ locale })

    for (const [width, height] of SIZES) {
      for (const textSize of [100, 200]) {
        test(`${width} × ${height} at ${textSize}% text`, async ({ app, page }) => {
          await page.setViewportSize({ width, height })
          await tourLayouts(app, page, textSize === 200)
        })
      }
    }

    for (const [width, height] of [
      [1024, 768],
      [768, 1024],
    ]) {
      test(`${width} × ${height} shows 30 bays and their drawing unscrolled`, async ({
        app,
        page,
      }) => {
        await page.setViewportSize({ width, height })
        const sizes = Array.from({ length: 30 }, (_, bay) => bay + 1)
        await app.open({ nas: nas('RAIDZ2', sizes) })
        await app.tap('tab-nas nas-save')
        await app.byId('nas-system').scrollIntoViewIfNeeded()
        for (const testID of ['nas-usable', 'bay-0', 'bay-29', 'nas-drawing']) {
          await expect(app.byId(testID)).toBeInViewport({ ratio: 1 })
        }
      })
    }
  })
}

for (const locale of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 740 } })
    test('360 × 740', ({ app, page }) => tourLayouts(app, page))
  })
}

test('the layout check sees each kind of fault', async ({ app, page }) => {
  await page.setViewportSize({ width: 1114, height: 720 })
  await app.open()
  await page.addStyleTag({
    content: `[data-testid=drive-1] { min-height: 0; max-height: 12px }
      [data-testid=classic-raw] { margin-top: -36px }
      [data-testid=tab-bar] { width: 100% !important }`,
  })
  const kinds = (await page.evaluate(layoutFaults)).map((fault) => fault.split(':')[0])
  expect(new Set(kinds)).toEqual(new Set(['out of its box', 'overlap', 'small', 'on the fold']))
})

test('with two panes, info replaces the inputs and Compare uses columns', async ({ app, page }) => {
  await page.setViewportSize({ width: 1114, height: 720 })
  await app.open()
  const left = async (testID) => (await app.byId(testID).boundingBox()).x < 540

  expect([await left('classic-level'), await left('classic-usable')]).toEqual([true, false])
  await app.tap('classic-info')
  await expect(app.byId('classic-level')).toBeHidden()
  expect([await left('info-sheet'), await left('classic-usable')]).toEqual([true, false])

  await app.tap('tab-nas nas-compare')
  expect([await left('compare-SHR'), await left('compare-UNRAID')]).toEqual([true, false])
})

test('segments are drawn to scale, a 1 TB drive beside a 30 TB one', async ({ app, page }) => {
  await app.open({ nas: nas('SYN_RAID5', [1, 10, 4]) })
  await app.tap('tab-nas bay-2 option-30')
  const widths = await page
    .getByRole('img', { name: /^Drive/ })
    .evaluateAll((segments) => segments.map((segment) => segment.getBoundingClientRect().width))
  expect(widths.map((width) => Math.round(width / widths[0]))).toEqual([1, 1, 9, 1, 29])
})
