import type { Page } from '@playwright/test';

const MAX_DELAY_MS = 3000;

/**
 * Keeps the snackbar, the celebration and a pending coach reply on screen on a slow machine.
 * Playwright's paused clock would also stop the short timers that layout and axe depend on.
 */
export async function disableLongTimers(page: Page): Promise<void> {
  await page.addInitScript((maxDelayMs) => {
    const browserWindow: Window = window;
    const startTimer = browserWindow.setTimeout.bind(window);
    browserWindow.setTimeout = (handler, delayMs = 0, ...parameters: unknown[]) =>
      startTimer(delayMs > maxDelayMs ? () => undefined : handler, delayMs, ...parameters);
  }, MAX_DELAY_MS);
}
