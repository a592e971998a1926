import type { Locator } from '@playwright/test';

import { MAX_CUSTOM_MOMENT_COUNT } from '@/lib/moments';

import type { AppDriver } from '../support/AppDriver';
import { openSettingsRow } from '../support/flows';
import type { StateCatalogue } from './types';

async function openMomentForm(app: AppDriver): Promise<void> {
  await app.launchWithFamily('new');
  await openSettingsRow(app, app.t('moments.title'));
  await app.pressButton(app.t('moments.add'));
  await app.waitForHeading(app.t('moments.add'));
}

async function addCustomMoment(app: AppDriver): Promise<void> {
  await openMomentForm(app);
  await app.pressButton(app.t('moments.suggestions.afterNap'));
  await app.pressButton(app.t('common.save'));
}

function getEditButton(app: AppDriver): Locator {
  return app.getButton(
    app.t('moments.editNamed', { moment: app.t('moments.suggestions.afterNap') }),
  );
}

export const MOMENT_STATES: StateCatalogue = {
  'moments-enabled': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await openSettingsRow(app, t('moments.title'));
    await app.waitForText(t('moments.introduction'));
  },
  'moments-denied': async (app, t) => {
    await app.launchWithFamily('midProgram', { notificationPermission: 'denied' });
    await openSettingsRow(app, t('moments.title'));
    await app.waitForText(t('moments.denied'));
  },
  'moments-exact-alarms': async (app, t) => {
    await app.launchWithFamily('midProgram', { hasExactAlarmSetting: true });
    await openSettingsRow(app, t('moments.title'));
    await app.getButton(t('moments.exactAlarms.title')).scrollIntoViewIfNeeded();
  },
  'moments-paused': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('pause.start'));
    await app.pressDialogButton(t('pause.confirm'));
    await openSettingsRow(app, t('moments.title'));
    await app.waitForText(t('moments.paused'));
  },
  'moments-custom': async (app) => {
    await addCustomMoment(app);
    await getEditButton(app).scrollIntoViewIfNeeded();
  },
  'moments-limit-reached': async (app, t) => {
    await addCustomMoment(app);
    for (let count = 1; count < MAX_CUSTOM_MOMENT_COUNT; count++) {
      await app.pressButton(t('moments.add'));
      await app.pressButton(t('moments.suggestions.afterDinner'));
      await app.pressButton(t('common.save'));
    }
    const notice = t('moments.limitReached', { maxCount: MAX_CUSTOM_MOMENT_COUNT });
    await app.page.getByText(notice).scrollIntoViewIfNeeded();
  },
  'moment-add': async (app) => {
    await openMomentForm(app);
  },
  'moment-name-required': async (app, t) => {
    await openMomentForm(app);
    await app.pressButton(t('common.save'));
    await app.waitForText(t('moments.nameRequired'));
  },
  'moment-edit': async (app, t) => {
    await addCustomMoment(app);
    await getEditButton(app).click();
    await app.waitForHeading(t('moments.edit'));
  },
  'moment-delete-dialog': async (app, t) => {
    await addCustomMoment(app);
    await getEditButton(app).click();
    await app.pressButton(t('deletion.moment.button'));
    await app.waitForDialog(t('deletion.moment.title'));
  },
};
