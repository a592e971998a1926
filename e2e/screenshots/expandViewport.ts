import type { Page } from '@playwright/test';

import { waitForStableLayout } from '../support/waitForStableLayout';

const MAX_VIEWPORT_HEIGHT = 8000;

/** Returns the height that is scrolled out of view in the open dialog, or else in the screen. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = document.querySelector('[role="dialog"]') ?? document.body;
    const overflows = [...root.querySelectorAll('div')]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/**
 * Grows the viewport until nothing scrolls, and returns false when nothing did. Playwright's
 * `fullPage` has no effect here, because a screen scrolls inside the document.
 */
export async function expandViewport(page: Page): Promise<boolean> {
  const viewport = page.viewportSize();
  const overflow = await measureOverflow(page);
  if (!viewport || overflow <= 1 || viewport.height === MAX_VIEWPORT_HEIGHT) return false;

  const height = Math.min(viewport.height + overflow, MAX_VIEWPORT_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
  await waitForStableLayout(page);
  // A virtualized list renders more rows in the taller viewport.
  await expandViewport(page);
  return true;
}
