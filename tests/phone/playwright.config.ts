import { defineConfig } from '@playwright/test'

// Playwright's runner alone: these tests open no browser.
export default defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 180_000,
  reporter: 'dot',
})
