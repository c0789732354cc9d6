import { LANGUAGES } from '@/lib/i18n/languages'
import { expect, test } from './support/app'

test('RAID 60 on 24 × 18 TB in 3 groups takes eight taps and no scrolling', async ({ app }) => {
  await app.open()
  const taps =
    'classic-level option-RAID60 classic-size option-18 classic-drives option-24 classic-groups option-3'
  for (const testID of taps.split(' ')) {
    await expect(app.byId(testID)).toBeInViewport({ ratio: 1 })
    await app.tap(testID)
  }
  await app.expectText('classic-usable', '324 TB')
  await expect(app.byId('classic-usable')).toBeInViewport({ ratio: 1 })
  await app.expectText('odds-3', /91\.7%/)
})

test('a group too wide for the card wraps evenly', async ({ app }) => {
  await app.open()
  await app.tap('classic-drives option-8')
  const tops = await Promise.all(
    [1, 4, 5, 8].map(async (n) => (await app.byId(`drive-${n}`).boundingBox()).y),
  )
  expect([tops[0] === tops[1], tops[1] === tops[2], tops[2] === tops[3]]).toEqual([
    true,
    false,
    true,
  ])
})

for (const locale of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 800 } })

    test('no control moves between taps', async ({ app }) => {
      await app.open()
      const stepper = await app.byId('classic-drives-down').boundingBox()
      for (const taps of [
        'classic-drives-down classic-drives-down',
        'classic-level option-RAID50 classic-fix',
      ]) {
        await app.tap(taps)
        expect(await app.byId('classic-drives-down').boundingBox()).toEqual(stepper)
      }

      const drive = await app.byId('drive-2').boundingBox()
      for (const failed of ['drive-1', 'drive-2']) {
        await app.tap(failed)
        expect(await app.byId('drive-2').boundingBox()).toEqual(drive)
      }
    })
  })
}

test('Enter applies a custom size', async ({ app }) => {
  await app.open()
  await app.tap('classic-size')
  await app.byId('custom-size').fill(' ７,68 tb')
  await app.byId('custom-size').press('Enter')
  await app.expectText('classic-usable', '23.04 TB')
  await expect(app.byId('sheet')).toBeHidden()
})

test('a sheet closes on a swipe and on its backdrop', async ({ app, page }) => {
  await app.open()
  await app.tap('classic-level')
  const { y } = await app.byId('sheet').boundingBox()
  await page.mouse.move(195, y + 10)
  await page.mouse.down()
  await page.mouse.move(195, y + 200, { steps: 4 })
  await page.mouse.up()
  await expect(app.byId('sheet')).toBeHidden()

  await app.tap('classic-level')
  await page.mouse.click(195, 40)
  await expect(app.byId('sheet')).toBeHidden()
})

test('the custom size and its error stay in view in the strip that a keyboard leaves', async ({
  app,
  page,
}) => {
  await app.open()
  await app.tap('classic-size custom-size-apply')
  await page.setViewportSize({ width: 844, height: 130 })
  await expect(app.byId('custom-size')).toBeInViewport({ ratio: 1 })
  await expect(app.byId('custom-size-error')).toBeInViewport({ ratio: 1 })
})
