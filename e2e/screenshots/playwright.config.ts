import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { LOCALES, SMALL_PHONE_VIEWPORT } from '../support/devices';
import type { AppOptions } from '../support/fixtures';
import { findLongestLanguage } from './findLongestLanguage';

const smallPhone = { viewport: SMALL_PHONE_VIEWPORT, locale: LOCALES[findLongestLanguage()] };

export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  projects: [
    { name: 'phone', use: { deviceScaleFactor: 2 } },
    { name: 'small', use: smallPhone },
    { name: 'large-text', use: { ...smallPhone, fontScale: 2 } },
  ],
});
