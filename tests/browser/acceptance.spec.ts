import { ACCEPTANCE, follow } from '../support/acceptance'
import { appOn, expect, test } from './support/app'
import { tour, TOUR_RECORDS } from '../support/tour'

for (const [name, steps] of Object.entries(ACCEPTANCE)) {
  test(name, async ({ app }) => {
    await app.open()
    await follow(steps, app)
  })
}

test('12: relaunched in Korean with no network, every feature works', async ({
  app,
  page,
  browser,
}) => {
  await app.open({ nas: TOUR_RECORDS.nas })
  await app.tap('classic-size option-12 tab-nas')
  await app.expectText('nas-compare', 'Compare systems')

  const storageState = await page.context().storageState()
  const relaunched = await browser.newPage({ locale: 'ko-KR', storageState })
  const korean = appOn(relaunched)
  await korean.open()
  // A browser needs the network to load the app's own files; a phone has them installed.
  await relaunched.context().setOffline(true)

  await expect(relaunched.locator('html')).toHaveAttribute('lang', 'ko')
  await korean.expectText('nas-compare', /[가-힣]/)
  await korean.tap('tab-classic')
  await korean.expectText('classic-usable', '36 TB')
  await tour(korean, async () => {
    await expect(relaunched.locator('body')).not.toContainText(/\b(drives?|the|usable)\b|{{/i)
  })
})

test('using every feature makes no request once the app has loaded', async ({ app, page }) => {
  await app.open(TOUR_RECORDS)
  const requests = []
  page.on(
    'request',
    (request) => request.url().endsWith('/favicon.ico') || requests.push(request.url()),
  )
  page.on('dialog', (dialog) => dialog.accept())

  await tour(app, () => {})
  await app.tap('option-ja learn-SHR back tab-nas nas-upgrade nas-revert nas-undo nas-clear')
  await app.tap(
    'tab-classic classic-safer drive-1 array-reset classic-level option-RAID10 classic-drives-down classic-fix',
  )
  expect(requests).toEqual([])
})
