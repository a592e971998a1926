import { test as baseTest, expect } from '@playwright/test';

import { resolveLanguage } from '@/lib/language';

import { AppDriver } from './AppDriver';

export interface AppOptions {
  fontScale: number;
  /** Any console error or uncaught exception that does not match fails the test. */
  expectedError: RegExp | undefined;
}

export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  fontScale: [1, { option: true }],
  expectedError: [undefined, { option: true }],

  app: async ({ context, page, locale, fontScale, expectedError }, runTest) => {
    const errors: string[] = [];
    context.on('weberror', (webError) => errors.push(String(webError.error())));
    context.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });

    await runTest(new AppDriver(page, resolveLanguage([locale ?? 'en']), fontScale));

    const unexpectedErrors = errors.filter((error) => !expectedError?.test(error));
    expect(unexpectedErrors, 'console errors').toEqual([]);
  },
});
