import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    ...['en-GB', 'de-AT'].map((locale) => ({
      name: `screenshots-${locale.slice(0, 2)}`,
      testDir: 'e2e/screenshots',
      fullyParallel: true,
      use: { locale, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    })),
  ],
});
