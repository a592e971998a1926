import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;

/** Resolves once fonts are loaded, finite CSS animations have ended and no control moves. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    await document.fonts.ready;
    const animations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(animations.map((animation) => animation.finished));

    let previousLayout = '';
    let frameCount = 0;
    while (frameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const layout = JSON.stringify(
        [...document.querySelectorAll('[role]')].map((element) => element.getBoundingClientRect()),
      );
      frameCount = layout === previousLayout ? frameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}
