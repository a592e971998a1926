import { openBrief, openSettingsRow } from '../support/flows';
import type { StateCatalogue } from './types';

/** The console errors that dev/faults.tsx causes. */
export const FAULT_ERROR_PATTERN = /Injected fault|user_version must be at most/;

export const FAULT_STATES: StateCatalogue = {
  'error-not-found': async (app, t) => {
    await app.launchWithFamily('new');
    await app.openLink('/unknown');
    await app.waitForHeading(t('notFound.title'));
  },
  'error-database': async (app, t) => {
    await app.launch({ fault: 'database' });
    await app.waitForHeading(t('launch.failed.title'));
  },
  'error-newer-database': async (app, t) => {
    await app.launch({ fault: 'newerDatabase' });
    await app.waitForHeading(t('launch.newerDatabase.title'));
  },
  'error-crash': async (app, t) => {
    await app.launch({ fault: 'render' });
    await app.pressButton(t('welcome.start'));
    await app.pressButton(t('child.startDate'));
    await app.waitForHeading(t('crash.title'));
  },
  'error-save': async (app, t) => {
    await app.launchWithFamily('new');
    await app.updateDevSettings({ fault: 'database' });
    await app.pressButton(t('quickLog.buttons.pee'));
    await app.waitForText(t('errors.save.title'));
  },
  'error-load': async (app, t) => {
    await app.launchWithFamily('new');
    await app.updateDevSettings({ fault: 'database' });
    await app.openTab('log');
    await app.waitForHeading(t('errors.load.title'));
  },
  'error-share': async (app, t) => {
    await app.launchWithFamily('new', { fault: 'sharing' });
    await openBrief(app);
    await app.pressButton(t('common.share'));
    await app.waitForText(t('errors.share.title'));
  },
  'error-print': async (app, t) => {
    await app.launchWithFamily('new', { fault: 'sharing' });
    await openBrief(app);
    await app.pressButton(t('common.print'));
    await app.waitForText(t('errors.print.title'));
  },
  'error-cleanup': async (app, t) => {
    await app.launchWithFamily('new');
    await openSettingsRow(app, t('deleteAll.title'));
    await app.fillField(t('deleteAll.inputLabel', { word: 'DELETE' }), 'DELETE');
    await app.updateDevSettings({ fault: 'reminders' });
    await app.pressButton(t('deleteAll.confirm'));
    await app.getButton(t('welcome.start')).waitFor();
    await app.waitForText(t('errors.cleanup.title'));
  },
  'error-reminders': async (app, t) => {
    await app.launchWithFamily('midProgram', { fault: 'reminders' });
    await openSettingsRow(app, t('moments.title'));
    await app.waitForText(t('moments.syncFailed'));
  },
};
