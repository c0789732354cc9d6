import type { LaunchOptions } from '@playwright/test'

/** scripts/with-browser.sh sets CHROMIUM; without it, Playwright uses its own download. */
export const LAUNCH_OPTIONS: LaunchOptions = { executablePath: process.env.CHROMIUM || undefined }
