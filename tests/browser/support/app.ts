import { test as base, expect } from '@playwright/test'

export { expect }

/** Every test also fails on an error in the page, or a request for anything but the app's files. */
export const test = base.extend({
  app: async ({ page, baseURL }, provide) => {
    const faults = []
    page.on('pageerror', (error) => faults.push(error.message))
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()))
    page.on('websocket', (socket) => faults.push(socket.url()))
    page.on('request', (request) => {
      if (!request.url().startsWith(baseURL) || request.method() !== 'GET')
        faults.push(request.url())
    })
    await provide(appOn(page))
    expect(faults).toEqual([])
  },
})

export function appOn(page) {
  const byId = (testID) => page.getByTestId(testID)
  const taps = []

  /** The middle of a control, once a tap there would not be the second half of a double tap. */
  async function aimAt(testID) {
    await byId(testID).click({ trial: true })
    const { x, y, width, height } = await byId(testID).boundingBox()
    const aim = { x: x + width / 2, y: y + height / 2 }
    const near = taps.findLast((tap) => Math.hypot(aim.x - tap.x, aim.y - tap.y) < 30)
    if (near) await page.waitForTimeout(Math.max(near.time + 390 - Date.now(), 0))
    return aim
  }

  return {
    byId,
    aimAt,
    sees: (testID) => byId(testID).isVisible(),
    type: (testID, text) => byId(testID).fill(text),
    /** A space in a pattern also matches the no-break one before a unit. */
    expectText: (testID, text) =>
      expect(byId(testID)).toHaveText(
        text.source ? new RegExp(text.source.replaceAll(' ', '\\s'), text.flags) : text,
      ),
    async tap(...testIDs) {
      for (const testID of testIDs.flatMap((ids) => ids.split(' ')).filter(Boolean)) {
        const aim = await aimAt(testID)
        await page.mouse.click(aim.x, aim.y)
        taps.push({ ...aim, time: Date.now() })
      }
    },
    async open(records = {}) {
      await page.addInitScript((seed) => {
        if (localStorage.length > 0) return
        for (const [name, record] of seed)
          localStorage.setItem(`v1/${name}`, JSON.stringify(record))
      }, Object.entries(records))
      await page.goto('/')
      await byId('tab-classic').waitFor()
    },
    /** A browser has no font scale, so every text style is doubled instead. */
    doubleText: () =>
      page.evaluate(() => {
        const rulesIn = (parent) =>
          [...(parent.cssRules ?? [])].flatMap((rule) => [rule, ...rulesIn(rule)])
        for (const { style } of [...document.styleSheets].flatMap(rulesIn)) {
          if (style?.fontSize.endsWith('px')) style.fontSize = `${2 * parseFloat(style.fontSize)}px`
        }
      }),
  }
}
