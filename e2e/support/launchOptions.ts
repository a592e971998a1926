import type { LaunchOptions } from '@playwright/test';

import { findChromiumPath } from '../../dev/tools/findChromium';

export function getLaunchOptions(): LaunchOptions {
  // Without a GPU, Chromium emulates one, which is slower than its software compositor.
  return { executablePath: findChromiumPath(), args: ['--disable-gpu'] };
}
