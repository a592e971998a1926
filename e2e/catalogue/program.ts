import type { StateCatalogue } from './types';

export const PROGRAM_STATES: StateCatalogue = {
  'program-days': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('today.allDays'));
    await app.waitForHeading(t('program.heading'));
  },
  'program-done-day': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('today.allDays'));
    await app.pressButton(t('program.day', { day: 1 }));
    await app.waitForHeading(t('program.day', { day: 1 }));
  },
  'program-summary': async (app, t) => {
    await app.launchWithFamily('finished');
    await app.pressButton(t('programSummary.title'));
    await app.waitForText(t('programSummary.heading'));
  },
  'rewards-locked': async (app, t) => {
    await app.launchWithFamily('new');
    await app.pressButton(t('rewards.title'));
    await app.waitForHeading(t('rewards.badges'));
  },
  'rewards-earned': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('rewards.title'));
    await app.waitForHeading(t('rewards.badges'));
  },
};
