import { buildEventInput } from './builders';
import { completeDays, createTestApp, sendFailingMessage } from './testApp';

/** Text that the parent typed, each in a different table. */
export const PRIVATE_TEXTS = {
  childName: 'Wilhelmina',
  eventNote: 'Behind the rhododendron',
  momentLabel: 'After swimming',
  caregiverNote: 'Spare clothes are in the yellow bag',
  coachMessage: 'She hides under the piano',
};

/** Launches an app with rows in every table, on 2027-01-14 at noon, with Day 5 completable. */
export async function createPopulatedApp(databasePath?: string) {
  const app = await createTestApp({ databasePath, profile: { name: PRIVATE_TEXTS.childName } });
  const { actions } = app;
  await actions.pauseProgram();
  await actions.resumeProgram();
  await completeDays(app, 4);
  await actions.addPastEvent(
    buildEventInput('pee', '2027-01-14 08:00', { note: PRIVATE_TEXTS.eventNote }),
  );
  await actions.logEvent('accident_pee');
  await actions.addMoment({ label: PRIVATE_TEXTS.momentLabel, time: '16:00' });
  await actions.setFavorite('accidents', true);
  await actions.saveSettings({ caregiverNote: PRIVATE_TEXTS.caregiverNote });
  await app.coach.sendMessage(PRIVATE_TEXTS.coachMessage);
  await sendFailingMessage(app, `${PRIVATE_TEXTS.childName} is crying`);
  return app;
}
