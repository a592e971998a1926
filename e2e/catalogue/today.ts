import { completeSetup } from '../support/flows';
import type { StateCatalogue } from './types';

export const TODAY_STATES: StateCatalogue = {
  'today-first-day': async (app) => {
    await app.launchWithFamily('new');
  },
  'today-without-name': async (app) => {
    await app.launch();
    await completeSetup(app, '');
  },
  'today-long-name': async (app) => {
    await app.launch();
    await completeSetup(app, 'Maximiliana-Wilhelmina Sophia');
  },
  'today-mid-program': async (app) => {
    await app.launchWithFamily('midProgram');
  },
  'today-future-start': async (app, t) => {
    await app.launch();
    await app.pressButton(t('welcome.start'));
    await app.pickDateTime(t('child.startDate'), '2027-03-17');
    await app.pressButton(t('setup.continue'));
    await app.pressButton(t('setup.finish'));
    await app.waitForText(t('today.beforeStartHint'));
  },
  'today-day-done': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('today.markDone'));
    await app.waitForText(t('today.dayDone', { day: 4 }));
  },
  'today-slower': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('today.switchTo.slower.title'));
    await app.waitForText(t('dayCard.slowerFocus'));
  },
  'today-repeated': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('today.switchTo.slower.title'));
    await app.pressButton(t('today.repeatDay'));
    await app.waitForText(t('today.dayRepeated', { day: 4 }));
  },
  'today-no-poop': async (app) => {
    await app.launchWithFamily('struggling');
    await app.waitForHeading(app.content.cards.noPoop.title);
  },
  'today-regression': async (app, t) => {
    await app.launchWithFamily('struggling');
    await app.pressButton(t('common.dismiss'));
    await app.waitForHeading(app.content.cards.regression.title);
  },
  'today-pause-dialog': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('pause.start'));
    await app.waitForDialog(t('pause.confirmTitle'));
  },
  'today-paused': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('pause.start'));
    await app.pressDialogButton(t('pause.confirm'));
    await app.waitForHeading(app.content.cards.paused.title);
  },
  'today-maintenance': async (app) => {
    await app.launchWithFamily('finished');
    await app.waitForHeading(app.content.cards.maintenance.title);
  },
  'today-more-sheet': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('quickLog.more'));
    await app.waitForDialog(t('quickLog.moreTitle'));
  },
  'today-snackbar-pee': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('quickLog.buttons.pee'));
    await app.waitForText(t('quickLog.confirmations.pee.title'));
  },
  'today-snackbar-accident': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.pressButton(t('quickLog.buttons.accident_pee'));
    await app.waitForText(t('quickLog.itWasPoop'));
  },
  'today-celebration': async (app, t) => {
    await app.page.emulateMedia({ reducedMotion: 'no-preference' });
    await app.launchWithFamily('new');
    await app.pressButton(t('quickLog.buttons.pee'));
    await app.waitForText(t('rewards.newBadge'));
  },
};
