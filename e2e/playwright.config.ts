import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  // The tests share one API process, and some of them stop it.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 30_000,
    navigationTimeout: 150_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    {
      name: 'screens',
      testMatch: 'screens/*.screens.ts',
      teardown: 'contact-sheets',
      fullyParallel: true,
      // Sheets and toasts reach their final position at once, so none is captured in transition.
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'contact-sheets', testMatch: 'support/contactSheets.teardown.ts' },
  ],
});
