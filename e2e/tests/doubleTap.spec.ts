import { expect, type Locator } from '@playwright/test';

import { getContent } from '@/data/content';

import { SAMPLE_FAMILIES } from '../../dev/samples/families';
import { test } from '../support/fixtures';

const TAP_DURATION_MS = 90;

/** Taps one point twice, so that the second tap reaches whatever has replaced `control`. */
function doubleTapControl(control: Locator): Promise<void> {
  return control.dblclick({ delay: TAP_DURATION_MS });
}

test('a double tap on Get started does not skip the child form', async ({ app }) => {
  await app.launch();

  await doubleTapControl(app.getButton(app.t('welcome.start')));

  await app.getOption(app.t('child.age', { count: 3 })).click();
  await expect(app.page).toHaveURL(/setup\/child$/);
});

test('a double tap in the More sheet logs one event', async ({ app }) => {
  await app.launchWithFamily(SAMPLE_FAMILIES.new);
  await app.pressButton(app.t('quickLog.more'));

  await doubleTapControl(app.getButton(app.t('eventTypes.night_wet')));

  await app.openTab('log');
  await expect(app.page.getByText(app.t('places.home'), { exact: true })).toHaveCount(1);
});

test('a double tap on Dismiss leaves the next advisory card', async ({ app }) => {
  await app.launchWithFamily(SAMPLE_FAMILIES.struggling);

  await doubleTapControl(app.getButton(app.t('common.dismiss')));

  await app.openTab('today');
  await expect(app.page.getByText(getContent('en').cards.regression.title)).toBeVisible();
});
