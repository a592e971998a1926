import { expect, type Locator } from '@playwright/test';

import { LANGUAGES } from '@/lib/language';
import { textPresets } from '@/typography';

import { LOCALES, SMALL_PHONE_VIEWPORT } from '../support/devices';
import { disableLongTimers } from '../support/disableLongTimers';
import { test } from '../support/fixtures';
import { completeSetup } from '../support/flows';

const MIN_TARGET_SIZE = 44;

/** Lists the words that extend beyond `element` or are broken across lines. Runs in the page. */
function listClippedWords(element: Element): string[] {
  const bounds = element.getBoundingClientRect();
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const clippedWords: string[] = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right, top, bottom } = range.getBoundingClientRect();
      const isInside =
        left >= bounds.left &&
        right <= bounds.right &&
        top >= bounds.top &&
        bottom <= bounds.bottom;
      if (!isInside || range.getClientRects().length > 1) clippedWords.push(word);
    }
  }
  return clippedWords;
}

async function expectUnclippedAndTappable(button: Locator): Promise<void> {
  await expect(button).toBeInViewport({ ratio: 1 });
  // A trial click fails when another element covers the button.
  await button.click({ trial: true });
  const bounds = await button.boundingBox();
  expect(bounds?.width).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
  expect(bounds?.height).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
  expect(await button.evaluate(listClippedWords)).toEqual([]);
}

test.use({ viewport: SMALL_PHONE_VIEWPORT, fontScale: 2 });

test('fontScale 2 doubles the size of body text', async ({ app, page }) => {
  await app.launch();

  const text = page.getByText(app.t('welcome.features.program.title'));

  await expect(text).toHaveCSS('font-size', `${2 * textPresets.bodyMedium.fontSize}px`);
});

for (const language of LANGUAGES) {
  test.describe(`200% text in ${language}`, () => {
    test.use({ locale: LOCALES[language] });

    test('setup can be finished', async ({ app }) => {
      await app.launch();

      await completeSetup(app, 'Mia');

      await app.waitForHeading(app.t('today.titleNamed', { name: 'Mia' }));
    });

    test('the five quick-log buttons are unclipped and tappable', async ({ app }) => {
      const { t } = app;
      const labels = [
        t('quickLog.buttons.pee'),
        t('quickLog.buttons.poop'),
        t('quickLog.buttons.accident_pee'),
        `${t('quickLog.buttons.sit_no_result')} (${t('quickLog.noResult')})`,
        t('quickLog.more'),
      ];

      await app.launchWithFamily('new');

      for (const label of labels) await expectUnclippedAndTappable(app.getButton(label));
    });

    // A first pee adds the celebration, and an accident adds a second action.
    for (const type of ['pee', 'accident_pee'] as const) {
      test(`Undo is unclipped and tappable after ${type}`, async ({ app, page }) => {
        await disableLongTimers(page);
        await app.launchWithFamily('new');

        await app.pressButton(app.t(`quickLog.buttons.${type}`));

        await expectUnclippedAndTappable(app.getButton(app.t('common.undo')));
      });
    }
  });
}
