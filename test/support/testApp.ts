import { shiftDate } from '@/lib/localDate';
import { startSubscriptions } from '@/stores/startSubscriptions';
import type { ChildProfile, EventType } from '@/types';

import { createDeferred } from './deferred';
import { createTestPhone, launchStores, setUpFamily, type TestPhone } from './testPhone';

/** Resolves once every promise that does not wait for a timer has settled. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Launches the stores and their subscriptions on `phone`: the whole app except its screens. */
export async function launchTestApp(phone: TestPhone) {
  const stores = await launchStores(phone);
  const stopSubscriptions = startSubscriptions(stores, phone.services);
  await flushPromises();
  const getRecords = stores.records.state.getState;
  return {
    ...stores,
    phone,
    stopSubscriptions,
    getRecords,
    getSnackbar: () => stores.feedback.state.getState().snackbar,
    getDay: (dayIndex: number) => getRecords().programDays[dayIndex - 1],
    /** The label of a preset moment is its preset. */
    getMoment: (label: string) => getRecords().moments.find((moment) => moment.label === label),
    listBadgeIds: () =>
      getRecords()
        .badges.map(({ id }) => id)
        .sort(),
    /** Returns the stored events in insertion order. */
    listEvents: () => phone.database.sqlite.all('SELECT * FROM events ORDER BY rowid'),
  };
}

export type TestApp = Awaited<ReturnType<typeof launchTestApp>>;

/** Launches the app on a new phone whose family has finished setup. */
export async function createTestApp(
  options: Parameters<typeof createTestPhone>[0] & { profile?: Partial<ChildProfile> } = {},
) {
  const phone = createTestPhone(options);
  await setUpFamily(phone, options.profile);
  return launchTestApp(phone);
}

export function relaunchTestApp(app: TestApp) {
  app.stopSubscriptions();
  return launchTestApp(app.phone);
}

/** `wallClock` is written as `yyyy-MM-dd HH:mm`. */
export async function setWallClock(app: TestApp, wallClock: string) {
  app.phone.clock.setWallClock(wallClock);
  await flushPromises();
}

/** Sets the clock to `wallClock` and logs one event for each of `types`. */
export async function logEventsAt(app: TestApp, wallClock: string, types: EventType[]) {
  await setWallClock(app, wallClock);
  for (const type of types) await app.actions.logEvent(type);
}

/** Completes one day per date from today, and leaves the clock at noon on the following date. */
export async function completeDays(app: TestApp, dayCount: number) {
  for (let index = 0; index < dayCount; index += 1) {
    await app.actions.completeProgramDay();
    await setWallClock(app, `${shiftDate(app.phone.clock.getNow().localDate, 1)} 12:00`);
  }
}

/** Keeps the next coach request pending, even after an abort, until the test settles it. */
export function deferCoachReply(app: TestApp) {
  const reply = createDeferred();
  app.phone.services.coachClient.send.mockReturnValueOnce(reply.promise);
  return reply;
}

export async function sendFailingMessage(app: TestApp, text: string) {
  app.phone.services.coachClient.send.mockRejectedValueOnce(new Error('Network request failed'));
  await app.coach.sendMessage(text);
}
