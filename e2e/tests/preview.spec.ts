import { expect } from '@playwright/test';

import { SAMPLE_FAMILIES } from '../../dev/samples/families';
import { AppDriver } from '../support/AppDriver';
import { NEXT_WAKE_UP_TIME } from '../support/devices';
import { test } from '../support/fixtures';
import { completeChildSetup, openBrief, openSettingsRow } from '../support/flows';

test.describe('a second tab', () => {
  test.use({ expectedError: /Access Handle|createSyncAccessHandle/ });

  test('shows the database error, because the first tab holds the database', async ({
    app,
    context,
  }) => {
    await app.launchWithFamily('new');
    const secondApp = new AppDriver(await context.newPage(), app.language);

    await secondApp.launch();

    await secondApp.waitForHeading(app.t('launch.failed.title'));
  });
});

test('the dev panel loads a sample family', async ({ app }) => {
  const { label, childName } = SAMPLE_FAMILIES.midProgram;
  await app.launch();
  await app.waitForHeading(app.t('welcome.title'));

  await app.pressButton('Dev panel');
  await app.pressDialogButton(label);

  await app.waitForHeading(app.t('today.titleNamed', { name: childName }));
});

test('the dev panel moves the clock to the next day', async ({ app }) => {
  await app.launchWithFamily('new');
  await app.pressButton(app.t('today.markDone'));
  await app.waitForText(app.t('today.completableTomorrow'));

  await app.pressButton('Dev panel');
  await app.pressDialogButton('+1 day');

  await app.waitForText(app.t('today.markDone'));
});

test('the picker changes the time of a moment', async ({ app }) => {
  await app.launch();
  await completeChildSetup(app, 'Mia');

  await app.pickDateTime(app.t('moments.presets.wake'), '06:15');

  await expect(app.getButton(app.t('moments.presets.wake'))).toContainText('6:15');
});

test('allowing notifications in the system settings removes the denial notice', async ({ app }) => {
  await app.launchWithFamily('midProgram', { notificationPermission: 'denied' });
  await openSettingsRow(app, app.t('moments.title'));

  await app.pressButton(app.t('moments.openSettings'));
  await app.toggleSwitch('Allow notifications');
  await app.pressDialogButton('Back to Pipit');

  await app.waitForText(app.t('moments.introduction'));
});

test('a reminder that the prompt allowed shows a banner that opens Today', async ({ app }) => {
  const moment = app.t('moments.presets.wake');
  await app.launch();
  await completeChildSetup(app, 'Mia');
  await app.toggleSwitch(moment);
  await app.pressDialogButton('Allow');
  await app.pressButton(app.t('setup.finish'));
  await app.openTab('scripts');

  await app.updateDevSettings({ clockOffsetMs: NEXT_WAKE_UP_TIME - Date.now() });
  await app.page.getByText(app.t('reminders.body', { moment })).click();

  await expect(app.getTab('today')).toHaveAttribute('aria-selected', 'true');
});

test('the share sheet copies the brief', async ({ app, context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.launchWithFamily('new');
  await openBrief(app);

  await app.pressButton(app.t('common.share'));
  await app.pressDialogButton('Copy text');
  await app.waitForText('Copied');

  const clipboardText = await page.evaluate(() => navigator.clipboard.readText());
  expect(clipboardText).toContain(app.t('brief.documentFooter'));
});

test('the print sheet shows the brief', async ({ app, page }) => {
  await app.launchWithFamily('new');
  await openBrief(app);

  await app.pressButton(app.t('common.print'));

  const printedPage = page.getByTitle('Printed page').contentFrame();
  await expect(printedPage.getByText(app.t('brief.documentFooter'))).toBeVisible();
});
