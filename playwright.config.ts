import { defineConfig } from '@playwright/test';

import { LOCALES, PHONE_VIEWPORT, TIME_ZONE } from './e2e/support/devices';
import { getLaunchOptions } from './e2e/support/launchOptions';

export default defineConfig({
  testDir: 'e2e/tests',
  outputDir: 'test-results/e2e',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: LOCALES.en,
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
