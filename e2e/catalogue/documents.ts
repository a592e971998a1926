import { MAX_CAREGIVER_NOTE_LENGTH } from '@/lib/brief';

import { openBrief, openHealthSummary } from '../support/flows';
import type { StateCatalogue } from './types';

export const DOCUMENT_STATES: StateCatalogue = {
  'brief-default': async (app) => {
    await app.launchWithFamily('new');
    await openBrief(app);
  },
  'brief-with-note': async (app, t) => {
    await app.launchWithFamily('midProgram');
    await openBrief(app);
    await app.fillField(t('brief.noteLabel'), t('brief.notePlaceholder'));
    await app.waitForText(t('brief.note'));
  },
  'brief-note-too-long': async (app, t) => {
    await app.launchWithFamily('new');
    await openBrief(app);
    await app.fillField(t('brief.noteLabel'), t('privacy.topics.coach.body').repeat(2));
    await app.waitForText(t('common.tooLong', { maxLength: MAX_CAREGIVER_NOTE_LENGTH }));
    await app.page.getByRole('alert').scrollIntoViewIfNeeded();
  },
  'brief-language-sheet': async (app, t) => {
    await app.launchWithFamily('new');
    await openBrief(app);
    await app.pressButton(t('brief.languageLabel'));
    await app.waitForDialog(t('brief.languageLabel'));
  },
  'health-summary-empty': async (app) => {
    await app.launchWithFamily('new');
    await openHealthSummary(app);
  },
  'health-summary-with-notes': async (app, t) => {
    await app.launchWithFamily('struggling');
    await openHealthSummary(app);
    await app.toggleSwitch(t('healthSummary.includeNotes'));
    await app.waitForText('Got straight back up');
  },
};
