// Takes the README's screenshots from the web export.
import { chromium } from '@playwright/test'
import { LAUNCH_OPTIONS } from './browser'
import { serve } from './serve'

const PHONE = { width: 390, height: 844 }

const SHOTS = [
  {
    name: 'classic',
    viewport: PHONE,
    colorScheme: 'light',
    taps: 'classic-level option-RAID60 classic-size option-18 classic-drives option-24 classic-groups option-3',
  },
  {
    name: 'failure',
    viewport: PHONE,
    colorScheme: 'dark',
    taps: 'classic-level option-RAID50 classic-drives option-12 classic-spares option-1 drive-2',
  },
  {
    name: 'target',
    viewport: PHONE,
    colorScheme: 'light',
    taps: 'classic-level option-RAID6 classic-size option-20 classic-drives option-12 classic-target',
  },
  { name: 'nas', viewport: PHONE, colorScheme: 'light', taps: 'tab-nas bay-3 option-12' },
  {
    name: 'wide',
    viewport: { width: 1114, height: 720 },
    colorScheme: 'light',
    taps: 'classic-level option-Z2 classic-drives option-16 classic-groups option-2',
  },
] as const

/** Longer than a double tap. */
const PAUSE_MS = 400

async function main(): Promise<void> {
  const url = await serve('dist/web')
  const browser = await chromium.launch(LAUNCH_OPTIONS)
  for (const { name, taps, ...device } of SHOTS) {
    const page = await browser.newPage({ ...device, locale: 'en-US', deviceScaleFactor: 2 })
    await page.goto(url)
    for (const testID of taps.split(' ')) {
      await page.getByTestId(testID).click()
      await page.waitForTimeout(PAUSE_MS)
    }
    await page.screenshot({ path: `docs/screenshots/${name}.png` })
  }
  await browser.close()
}

void main()
