import { nas, sizesOf, times } from '../support/configs'
import { expect, test } from './support/app'

const ON_NAS = { tab: 'nas', language: 'system' }
const stored = (page) => page.evaluate(() => ({ ...localStorage }))
const storedNas = async (page) => JSON.parse((await stored(page))['v1/nas'])

test.describe('a double tap does what one tap does', () => {
  test.use({ hasTouch: true })

  const CASES = [
    ['Level', '', 'classic-level'],
    ['Drive size', '', 'classic-size'],
    ['the drive count', '', 'classic-drives'],
    ['30 TB', 'classic-size', 'option-30'],
    ['Fix', 'classic-level option-RAID60', 'classic-fix'],
    ['Bay 2', 'tab-nas', 'bay-1'],
    ['Try it', 'tab-nas', 'nas-upgrade'],
    ['Clear', 'tab-nas nas-save', 'nas-clear'],
    ...['SHR2', 'SYN_RAID6', 'SYN_RAID1'].map((system) => [
      `Compare's ${system}`,
      'tab-nas nas-save nas-compare',
      `compare-${system}`,
    ]),
  ]

  for (const [name, before, testID] of CASES) {
    test(`on ${name}`, async ({ app, page }) => {
      const devtools = await page.context().newCDPSession(page)
      const outcomeOf = async (...delays) => {
        await app.open()
        await app.tap(before)
        const touchPoints = [await app.aimAt(testID)]
        // The events carry their own times, so a busy machine cannot stretch the gap.
        const start = Date.now()
        for (const delay of delays) {
          await page.waitForTimeout(delay)
          const timestamp = (start + delay) / 1000
          await devtools.send('Input.dispatchTouchEvent', {
            type: 'touchStart',
            touchPoints,
            timestamp,
          })
          await devtools.send('Input.dispatchTouchEvent', {
            type: 'touchEnd',
            touchPoints: [],
            timestamp,
          })
        }
        await page.waitForTimeout(100)
        const outcome = {
          stored: JSON.stringify(await stored(page)).replace(/savedAt[^,]*/, ''),
          sheets: await app.byId('sheet').count(),
        }
        await page.evaluate(() => localStorage.clear())
        return outcome
      }

      const single = await outcomeOf(0)
      expect(single).not.toEqual({ stored: '{}', sheets: 0 })
      expect(await outcomeOf(0, 80)).toEqual(single)
      expect(await outcomeOf(0, 300)).toEqual(single)
    })
  }
})

test('quick taps on a stepper and on drives all count, and so do quick keys', async ({
  app,
  page,
}) => {
  await app.open()
  await app.byId('classic-drives-up').click({ clickCount: 3 })
  await app.expectText('classic-drives', '7')
  await app.byId('drive-1').click({ clickCount: 3 })
  await expect(app.byId('drive-1')).toBeChecked()

  await app.byId('classic-size').press('Enter')
  await app.byId('option-4').press('Enter')
  await page.keyboard.press('Enter')
  await expect(app.byId('option-4')).toBeChecked()
})

test('a held stepper runs to its limit and stays there', async ({ app, page }) => {
  await app.open()
  await app.byId('classic-drives-up').hover()
  await page.mouse.down()
  await app.expectText('classic-drives', '24')
  await page.mouse.up()
  await app.tap('classic-drives-down')
  await page.waitForTimeout(400)
  await app.expectText('classic-drives', '23')
})

test('a held stepper stops when a bay is opened by keyboard', async ({ app, page }) => {
  await app.open({ prefs: ON_NAS, nas: nas('UNRAID', [4, 4, ...times(28, null)]) })
  await app.byId('nas-bays-down').hover()
  await page.mouse.down()
  await expect(app.byId('bay-29')).toBeHidden()
  await app.byId('bay-4').press('Enter')
  const bays = sizesOf(await storedNas(page))
  await page.waitForTimeout(800)
  await page.mouse.up()
  await app.tap('option-12')
  expect(sizesOf(await storedNas(page))).toEqual(bays.with(4, 12))
})

test('a long picker opens on its chosen row, and shows that it scrolls', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 })
  await app.open()
  await app.tap('tab-learn learn-language')
  await expect(app.byId('more-below')).toBeVisible()
  await app.tap('option-ru learn-language')
  await expect(app.byId('option-ru')).toBeInViewport({ ratio: 0.99 })
  await expect(app.byId('more-above')).toBeVisible()
  await expect(app.byId('more-below')).toBeHidden()
})

test('an info sheet keeps its place through a rotation, and opens anew at its top', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 600 })
  await app.open()
  await app.tap('tab-learn learn-Z2')
  await app
    .byId('ratings')
    .last()
    .evaluate((card) => card.scrollIntoView())
  await page.waitForTimeout(200)
  for (const [width, height] of [
    [844, 390],
    [390, 600],
  ]) {
    await page.setViewportSize({ width, height })
    await page.waitForTimeout(500)
    await expect(app.byId('ratings').last()).toBeInViewport()
    await expect(app.byId('info-sheet').last()).not.toBeInViewport()
  }
  await app.tap('back learn-Z2')
  await expect(app.byId('info-sheet')).toBeInViewport()
})
