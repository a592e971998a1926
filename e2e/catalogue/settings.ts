import { SAMPLE_FAMILIES } from '../../dev/samples/families';
import { openSettingsRow } from '../support/flows';
import type { StateCatalogue } from './types';

export const SETTINGS_STATES: StateCatalogue = {
  'settings-overview': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('settings.title'));
    await app.waitForHeading(t('settings.title'));
  },
  'settings-paused': async (app, t) => {
    await app.launchWithFamily('new');
    await openSettingsRow(app, t('pause.start'));
    await app.pressDialogButton(t('pause.confirm'));
    await app.waitForText(t('pause.resume'));
  },
  'settings-child': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await openSettingsRow(app, SAMPLE_FAMILIES.midProgram.childName);
    await app.waitForHeading(t('child.profileTitle'));
  },
  'settings-language-sheet': async (app, t) => {
    await app.launchWithFamily('new');
    await openSettingsRow(app, t('settings.language'));
    await app.waitForDialog(t('settings.language'));
  },
  'settings-appearance-sheet': async (app, t) => {
    await app.launchWithFamily('new');
    await openSettingsRow(app, t('settings.appearance'));
    await app.waitForDialog(t('settings.appearance'));
  },
  'settings-reset-dialog': async (app, t) => {
    await app.launchWithFamily('new');
    await openSettingsRow(app, t('reset.title'));
    await app.waitForDialog(t('reset.confirmTitle'));
  },
  'settings-privacy': async (app, t) => {
    await app.launchWithFamily('new');
    await openSettingsRow(app, t('privacy.title'));
    await app.waitForHeading(t('privacy.title'));
  },
  'settings-delete-all': async (app, t) => {
    await app.launchWithFamily('new');
    await openSettingsRow(app, t('deleteAll.title'));
    await app.waitForHeading(t('deleteAll.heading'));
  },
  'settings-delete-all-confirmed': async (app, t) => {
    await app.launchWithFamily('new');
    await openSettingsRow(app, t('deleteAll.title'));
    await app.fillField(t('deleteAll.inputLabel', { word: 'DELETE' }), 'DELETE');
  },
};
