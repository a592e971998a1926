import { MAX_NOTE_LENGTH } from '@/lib/events';

import type { AppDriver } from '../support/AppDriver';
import { openEventForm, openWeekly } from '../support/flows';
import type { StateCatalogue } from './types';

async function openSavedEvent(app: AppDriver): Promise<void> {
  await app.launchWithFamily('midProgram');
  await app.openTab('log');
  await app.pressButton(app.t('eventTypes.accident_pee'));
  await app.waitForText(app.t('eventForm.typeLabel'));
}

export const LOG_STATES: StateCatalogue = {
  'log-empty': async (app, t) => {
    await app.launchWithFamily('new');
    await app.openTab('log');
    await app.waitForText(t('log.empty'));
  },
  'log-timeline': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await app.openTab('log');
    await app.waitForHeading(t('common.today'));
  },
  'weekly-empty': async (app, t) => {
    await app.launchWithFamily('new');
    await openWeekly(app);
    await app.waitForText(t('weekly.empty'));
  },
  'weekly-chart': async (app) => {
    await app.launchWithFamily('midProgram');
    await openWeekly(app);
  },
  'weekly-pattern': async (app, t) => {
    await app.launchWithFamily('struggling');
    await openWeekly(app);
    await app.waitForText(t('weekly.pattern.title'));
  },
  'event-add': async (app) => {
    await app.launchWithFamily('new');
    await openEventForm(app);
  },
  'event-future-error': async (app, t) => {
    await app.launchWithFamily('new');
    await openEventForm(app);
    await app.pickDateTime(t('common.time'), '23:00');
    await app.pressButton(t('common.save'));
    await app.waitForText(t('eventForm.futureError'));
  },
  'event-too-old-error': async (app, t) => {
    await app.launchWithFamily('new');
    await openEventForm(app);
    await app.pickDateTime(t('common.date'), '2027-02-01');
    await app.pressButton(t('common.save'));
    await app.page.getByRole('alert').waitFor();
  },
  'event-note-too-long': async (app, t) => {
    await app.launchWithFamily('new');
    await openEventForm(app);
    await app.fillField(t('eventForm.noteLabel'), t('privacy.topics.coach.body'));
    await app.waitForText(t('common.tooLong', { maxLength: MAX_NOTE_LENGTH }));
    await app.page.getByRole('alert').scrollIntoViewIfNeeded();
  },
  'event-add-another': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await openEventForm(app);
    await app.pressButton(t('eventForm.saveAndAddAnother'));
    await app.page.getByRole('status').waitFor();
  },
  'event-discard-dialog': async (app, t) => {
    await app.launchWithFamily('new');
    await openEventForm(app);
    await app.selectOption(t('eventTypes.poop'));
    await app.pressButton(t('common.close'));
    await app.waitForDialog(t('discard.title'));
  },
  'event-edit': async (app) => {
    await openSavedEvent(app);
  },
  'event-delete-dialog': async (app, t) => {
    await openSavedEvent(app);
    await app.pressButton(t('deletion.event.button'));
    await app.waitForDialog(t('deletion.event.title'));
  },
};
