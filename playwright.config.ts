import { defineConfig } from '@playwright/test'
import { LAUNCH_OPTIONS } from './scripts/browser'

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/serveExport.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 180_000,
  reporter: 'dot',
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions: LAUNCH_OPTIONS,
  },
})
