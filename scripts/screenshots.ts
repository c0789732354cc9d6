// Takes the README's screenshots from the web export.
import { chromium } from '@playwright/test'
import { LAUNCH_OPTIONS } from './browser'
import { serve } from './serve'

const PHONE = { width: 390, height: 844 }

const SHOTS = [
  { name: 'classic', viewport: PHONE, colorScheme: 'light', taps: [] },
  {
    name: 'failure',
    viewport: PHONE,
    colorScheme: 'dark',
    taps: ['classic-level', 'option-RAID10', 'classic-drives', 'option-6', 'drive-1'],
  },
  { name: 'nas', viewport: PHONE, colorScheme: 'light', taps: ['tab-nas', 'bay-3', 'option-12'] },
  {
    name: 'wide',
    viewport: { width: 1114, height: 720 },
    colorScheme: 'light',
    taps: ['classic-level', 'option-Z2', 'classic-drives', 'option-16', 'classic-groups-up'],
  },
] as const

async function main(): Promise<void> {
  const url = await serve('dist/web')
  const browser = await chromium.launch(LAUNCH_OPTIONS)
  for (const { name, taps, ...device } of SHOTS) {
    const page = await browser.newPage({ ...device, locale: 'en-US', deviceScaleFactor: 2 })
    await page.goto(url)
    for (const testID of taps) await page.getByTestId(testID).click()
    await page.getByTestId('tab-bar').waitFor()
    await page.screenshot({ path: `docs/screenshots/${name}.png` })
  }
  await browser.close()
}

void main()
