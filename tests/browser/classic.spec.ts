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
  await app.tap('odds-more')
  await app.expectText('odds-3', /91\.7%/)
})

test('a group of 12 is one row that fills the card, and a wider one wraps evenly', async ({
  app,
}) => {
  const boxes = (...drives) => Promise.all(drives.map((n) => app.byId(`drive-${n}`).boundingBox()))
  await app.open()
  await app.tap('classic-drives option-12')
  const [first, last] = await boxes(1, 12)
  expect([first.x, last.x + last.width, last.y]).toEqual([31, expect.closeTo(359, 0), first.y])

  await app.tap('classic-drives-up')
  const tops = (await boxes(1, 7, 8, 13)).map(({ y }) => y)
  expect(tops).toEqual([tops[0], tops[0], tops[0] + 48, tops[0] + 48])
})

test("the target's rows and field stay in view above a keyboard", async ({ app, page }) => {
  await app.open()
  await app.tap('classic-safer classic-target')
  await page.setViewportSize({ width: 390, height: 500 })
  await app.byId('target-amount').fill('200')
  for (const testID of ['target-amount', 'target-9x30', 'target-14x18'])
    await expect(app.byId(testID)).toBeInViewport({ ratio: 0.99 })
  await app.tap('target-12x20')
  await app.expectText('classic-usable', '200 TB')
})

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
  await page.mouse.click(195, 8)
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
