import { nas } from '../support/configs'
import { expect, test } from './support/app'
import { layoutFaults } from './support/layoutFaults'
import { tour, TOUR_RECORDS } from '../support/tour'

async function tourLayouts(app, page, largeText) {
  await app.open(TOUR_RECORDS)
  if (largeText) await app.doubleText()
  await tour(app, async (stop) => expect.soft(await page.evaluate(layoutFaults), stop).toEqual([]))
}

// The phone's own tour covers every size and language. This one keeps the web build in step.
for (const [locale, width, height, textSizes = [100, 200]] of [
  ['en-US', 390, 844],
  ['de-DE', 320, 640],
  // A browser reports no text scale, so a sheet this short cannot know to scroll its field.
  ['ru-RU', 844, 390, [100]],
  ['ja-JP', 1114, 720],
]) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width, height } })
    for (const textSize of textSizes)
      test(`${width} × ${height} at ${textSize}% text`, ({ app, page }) =>
        tourLayouts(app, page, textSize === 200))
  })
}

test('the layout check sees each kind of fault', async ({ app, page }) => {
  await page.setViewportSize({ width: 1114, height: 720 })
  await app.open()
  await page.addStyleTag({
    content: `[data-testid=drive-1] { min-height: 0 !important; max-height: 12px }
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
