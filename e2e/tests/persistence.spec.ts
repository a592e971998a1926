import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { completeSetup } from '../support/flows';

test('an event logged after setup is in the timeline after a reload', async ({ app, page }) => {
  await app.launch();
  await completeSetup(app, 'Mia');
  await app.pressButton(app.t('quickLog.buttons.poop'));
  await app.waitForText(app.t('quickLog.confirmations.poop.title'));

  await page.reload();
  await app.openTab('log');

  const eventRows = page.getByRole('button', { name: app.t('places.home') });
  await expect(eventRows).toContainText(app.t('eventTypes.poop'));
});
