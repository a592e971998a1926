import { NEXT_WAKE_UP_TIME } from '../support/devices';
import {
  completeChildSetup,
  openBrief,
  openEventForm,
  openHealthSummary,
  openSettingsRow,
} from '../support/flows';
import type { StateCatalogue } from './types';

/** The dev panel, and the browser's stand-ins for a phone's system interface. */
export const PREVIEW_STATES: StateCatalogue = {
  'preview-dev-panel': async (app) => {
    await app.launchWithFamily('new');
    await app.pressButton('Dev panel');
    await app.waitForDialog('Dev panel');
  },
  'preview-date-picker': async (app, t) => {
    await app.launch();
    await app.pressButton(t('welcome.start'));
    await app.pressButton(t('child.startDate'));
    await app.waitForDialog(t('child.startDate'));
  },
  'preview-time-picker': async (app, t) => {
    await app.launchWithFamily('new');
    await openEventForm(app);
    await app.pressButton(t('common.time'));
    await app.waitForDialog(t('common.time'));
  },
  'preview-permission': async (app, t) => {
    await app.launch();
    await completeChildSetup(app, 'Mia');
    await app.toggleSwitch(t('moments.presets.wake'));
    await app.waitForDialog('Allow Pipit to send notifications?');
  },
  'preview-system-settings': async (app, t) => {
    await app.launchWithFamily('midProgram', { notificationPermission: 'denied' });
    await openSettingsRow(app, t('moments.title'));
    await app.pressButton(t('moments.openSettings'));
    await app.waitForDialog('System settings');
  },
  'preview-share': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await openBrief(app);
    await app.pressButton(t('common.share'));
    await app.waitForDialog('Share');
  },
  'preview-print-brief': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await openBrief(app);
    await app.pressButton(t('common.print'));
    await app.waitForDialog('Print preview');
  },
  'preview-print-health-summary': async (app, t) => {
    await app.launchWithFamily('struggling');
    await openHealthSummary(app);
    await app.pressButton(t('common.print'));
    await app.waitForDialog('Print preview');
  },
  'preview-reminder': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.updateDevSettings({ clockOffsetMs: NEXT_WAKE_UP_TIME - Date.now() });
    await app.waitForText(t('reminders.body', { moment: t('moments.presets.wake') }));
  },
};
