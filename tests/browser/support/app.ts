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
  return {
    byId,
    expectText: (testID, text) => expect(byId(testID)).toHaveText(text),
    async tap(...testIDs) {
      for (const testID of testIDs.flatMap((ids) => ids.split(' '))) await byId(testID).click()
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
        for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
          if (style?.fontSize.endsWith('px')) style.fontSize = `${2 * parseFloat(style.fontSize)}px`
        }
      }),
  }
}
