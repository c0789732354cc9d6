import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from './support/app'
import { tour, TOUR_RECORDS } from '../support/tour'

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

for (const colorScheme of ['light', 'dark']) {
  for (const [width, height] of [
    [390, 844],
    [1114, 720],
    [667, 375],
  ]) {
    test(`axe finds nothing: ${colorScheme}, ${width} × ${height}`, async ({ app, page }) => {
      await page.emulateMedia({ colorScheme })
      await page.setViewportSize({ width, height })
      await app.open(TOUR_RECORDS)
      await tour(app, async (stop) => {
        const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA).analyze()
        const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
        expect.soft(found, stop).toEqual([])
      })
    })
  }
}

test('focus enters a sheet and comes back, and the new result is announced', async ({
  app,
  page,
}) => {
  await app.open()
  await app.byId('classic-size').press('Enter')
  await expect(page.getByRole('heading', { name: 'Drive size' })).toBeFocused()
  await app.byId('option-4').press('Enter')
  await expect(app.byId('classic-size')).toBeFocused()
  await expect(page.locator('[aria-live]')).toHaveText('12 TB usable, 16 TB raw, 75% efficiency')
})

test('a hidden tab is out of the focus order', async ({ app, page }) => {
  await app.open()
  await app.tap('tab-nas')
  for (let press = 0; press < 30; press++) {
    await page.keyboard.press('Tab')
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0)
  }
})

test("in two panes, Learn's open row is the current one", async ({ app, page }) => {
  await page.setViewportSize({ width: 1114, height: 720 })
  await app.open()
  await app.tap('tab-learn learn-SHR')
  await expect(page.locator('[aria-current=true]')).toHaveAttribute('data-testid', 'learn-SHR')
})
