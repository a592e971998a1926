import { loadWeekEvents } from '@/db/reports';
import { countDryNights } from '@/lib/weekly';

import { createTestApp, flushPromises, logEventsAt, setWallClock } from '../support/testApp';

function readWeekEvents(app, today) {
  return app.database.read((connection) => loadWeekEvents(connection, today));
}

test('a pee at 18:00 in Los Angeles counts on its local date', async () => {
  const app = await createTestApp({ now: '2027-01-10 18:00', timeZone: 'America/Los_Angeles' });

  await app.actions.logEvent('pee');

  expect(app.getRecords().activity.countsByDate).toEqual({ '2027-01-10': { pee: 1 } });
  expect(app.getRecords().stars.today).toBe(1);
});

test('a pee in Chicago keeps its wall clock after the phone moves to Madrid', async () => {
  const app = await createTestApp({ now: '2027-01-10 19:30', timeZone: 'America/Chicago' });
  await app.actions.logEvent('pee');

  app.phone.clock.setTimeZone('Europe/Madrid');
  await flushPromises();

  expect(app.getRecords().activity.countsByDate).toEqual({ '2027-01-10': { pee: 1 } });
  expect(await readWeekEvents(app, '2027-01-11')).toMatchObject([
    { localDate: '2027-01-10', localTime: '19:30' },
  ]);
});

test('events at both 01:30s of the autumn transition keep their instants after a note edit', async () => {
  const firstInstant = Date.parse('2027-11-07T01:30-04:00');
  const secondInstant = Date.parse('2027-11-07T01:30-05:00');
  const app = await createTestApp({ timeZone: 'America/New_York' });
  app.phone.clock.setInstant(firstInstant);
  await app.actions.logEvent('pee');
  app.phone.clock.setInstant(secondInstant);
  const { value: secondEvent } = await app.actions.logEvent('pee');

  await app.actions.editEvent(secondEvent, { note: 'Woke up again' });

  expect(await readWeekEvents(app, '2027-11-07')).toMatchObject([
    { at: firstInstant, localTime: '01:30', note: '' },
    { at: secondInstant, localTime: '01:30', note: 'Woke up again' },
  ]);
});

test('the stars of today reset at midnight', async () => {
  const app = await createTestApp({ now: '2027-01-10 23:59' });
  await app.actions.logEvent('pee');

  await setWallClock(app, '2027-01-11 00:00');

  expect(app.getRecords().stars).toEqual({ total: 1, today: 0 });
});

test('the stars of today reset when the app returns to the foreground on a later date', async () => {
  const app = await createTestApp({ now: '2027-01-10 20:00' });
  await app.actions.logEvent('pee');
  app.phone.clock.setWallClockSilently('2027-01-11 07:00');

  app.phone.emitForeground();
  await flushPromises();

  expect(app.getRecords().stars).toEqual({ total: 1, today: 0 });
});

test('the weekly counts hold only the logged dates among the last seven', async () => {
  const app = await createTestApp();
  await logEventsAt(app, '2027-01-10 23:59', ['pee']);
  await logEventsAt(app, '2027-01-11 00:00', ['pee']);

  await logEventsAt(app, '2027-01-17 09:00', ['dry_check']);

  expect(Object.keys(app.getRecords().activity.countsByDate)).toEqual(['2027-01-11', '2027-01-17']);
});

test('a wet evening before the week makes its first night wet', async () => {
  const app = await createTestApp();
  await logEventsAt(app, '2027-01-10 23:30', ['night_wet']);
  await logEventsAt(app, '2027-01-11 06:30', ['night_dry']);

  const events = await readWeekEvents(app, '2027-01-17');

  expect(countDryNights(events, '2027-01-17')).toBe(0);
});
