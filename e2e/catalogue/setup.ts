import { MAX_NAME_LENGTH } from '@/lib/child';

import { completeChildSetup } from '../support/flows';
import type { StateCatalogue } from './types';

export const SETUP_STATES: StateCatalogue = {
  'setup-welcome': async (app, t) => {
    await app.launch();
    await app.waitForHeading(t('welcome.title'));
  },
  'setup-child': async (app, t) => {
    await app.launch();
    await app.pressButton(t('welcome.start'));
    await app.waitForHeading(t('setup.childTitle'));
  },
  'setup-child-name-too-long': async (app, t) => {
    await app.launch();
    await app.pressButton(t('welcome.start'));
    await app.fillField(t('child.nameLabel'), 'Maximiliana Wilhelmina Josephine');
    await app.waitForText(t('common.tooLong', { maxLength: MAX_NAME_LENGTH }));
  },
  'setup-moments': async (app) => {
    await app.launch();
    await completeChildSetup(app, 'Mia');
  },
  'setup-moments-denied': async (app, t) => {
    await app.launch();
    await completeChildSetup(app, 'Mia');
    await app.toggleSwitch(t('moments.presets.wake'));
    await app.pressDialogButton('Don’t allow');
    await app.waitForText(t('moments.denied'));
  },
};
