import { nas, sizesOf, times } from '../support/configs'
import { expect, test } from './support/app'

const ON_NAS = { tab: 'nas', language: 'system' }
const stored = (page) => page.evaluate(() => ({ ...localStorage }))
const storedNas = async (page) => JSON.parse((await stored(page))['v1/nas'])

test.describe('a double tap does what one tap does', () => {
  test.use({ hasTouch: true })

  const CASES = [
    ['Drive size', '', 'classic-size'],
    ['30 TB', 'classic-size', 'option-30'],
    ['Try it', 'tab-nas', 'nas-upgrade'],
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
