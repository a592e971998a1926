import { GUIDE_IDS } from '@/lib/content';

import type { AppDriver } from '../support/AppDriver';
import { openGuide, openScript, searchScripts } from '../support/flows';
import type { StateCatalogue } from './types';

const GUIDE_STATES: StateCatalogue = Object.fromEntries(
  GUIDE_IDS.map((id) => [
    `guide-${id.replaceAll('_', '-')}`,
    async (app: AppDriver) => {
      await app.launchWithFamily('new');
      await openGuide(app, id);
    },
  ]),
);

export const SCRIPT_STATES: StateCatalogue = {
  'scripts-library': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.openTab('scripts');
    await app.waitForHeading(t('scripts.guidesTitle'));
  },
  'search-results': async (app, t) => {
    await app.launchWithFamily('new');
    await searchScripts(app, t('scripts.noResults.examples.poop'));
  },
  'search-no-results': async (app, t) => {
    await app.launchWithFamily('new');
    await searchScripts(app, 'xylophone');
    await app.waitForHeading(t('scripts.noResults.title'));
  },
  'script-favorite': async (app) => {
    await app.launchWithFamily('midProgram');
    await openScript(app, 'refusing_to_sit');
  },
  'script-medical-advice': async (app) => {
    await app.launchWithFamily('new');
    await openScript(app, 'fear_of_pooping');
  },
  ...GUIDE_STATES,
};
