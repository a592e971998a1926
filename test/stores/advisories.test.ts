import { selectAdvisory } from '@/lib/advisory';

import { buildEventInput } from '../support/builders';
import { completeDays, createTestApp, logEventsAt, setWallClock } from '../support/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-01-01 09:00' });
});

function getAdvisory() {
  const records = app.getRecords();
  return selectAdvisory({
    ...records,
    ...records.activity,
    today: app.phone.clock.getNow().localDate,
  });
}

function dismissAdvisory() {
  return app.actions.saveSettings(getAdvisory().dismissal);
}

async function logPees(daysOfMonth) {
  for (const day of daysOfMonth) await logEventsAt(app, `2027-01-${day} 12:00`, ['pee']);
}

function logAccidents(dayOfMonth, accidentCount) {
  return logEventsAt(app, `2027-01-${dayOfMonth} 12:00`, Array(accidentCount).fill('accident_pee'));
}

describe('the no-poop card', () => {
  test('shows after three non-consecutive logged dates when no poop was ever logged', async () => {
    await logPees([10, 13, 20]);

    await setWallClock(app, '2027-01-21 00:00');

    expect(getAdvisory().kind).toBe('noPoop');
  });

  test('counts neither the date of the last poop nor today', async () => {
    await logEventsAt(app, '2027-01-10 08:00', ['poop']);

    await logPees([10, 11, 12, 13]);

    expect(getAdvisory()).toBeNull();
  });

  test('does not count dates without events', async () => {
    await logEventsAt(app, '2027-01-10 08:00', ['poop']);

    await setWallClock(app, '2027-01-20 08:00');

    expect(getAdvisory()).toBeNull();
  });

  test.each(['poop', 'accident_poop', 'diaper_poop'])('is cleared by a past %s', async (type) => {
    await logPees([10, 11, 12, 13]);

    await app.actions.addPastEvent(buildEventInput(type, '2027-01-10 08:00'));

    expect(app.getRecords().activity.lastPoop.type).toBe(type);
    expect(getAdvisory()).toBeNull();
  });

  test('is hidden by a dismissal', async () => {
    await logPees([10, 11, 12, 13]);

    await dismissAdvisory();

    expect(getAdvisory()).toBeNull();
  });

  test('returns on the date after a dismissal', async () => {
    await logPees([10, 11, 12, 13]);
    await dismissAdvisory();

    await setWallClock(app, '2027-01-14 00:00');

    expect(getAdvisory().kind).toBe('noPoop');
  });

  test('takes precedence over the regression card', async () => {
    await completeDays(app, 7);
    await logPees([10, 11, 12]);

    await logAccidents(13, 3);

    expect(getAdvisory().kind).toBe('noPoop');
  });
});

describe('the regression card', () => {
  test('does not show with 6 days done', async () => {
    await completeDays(app, 6);

    await logAccidents(20, 3);

    expect(getAdvisory()).toBeNull();
  });

  test.each([7, 14])('shows with %i days done', async (dayCount) => {
    await completeDays(app, dayCount);

    await logAccidents(20, 3);

    expect(getAdvisory().kind).toBe('regression');
  });

  test('keeps the oldest baseline date two dates after the compared date', async () => {
    await completeDays(app, 7);
    await logAccidents(17, 3);
    await logAccidents(20, 4);

    await setWallClock(app, '2027-01-22 12:00');

    expect(getAdvisory()).toBeNull();
  });

  test('stays hidden on the date after a dismissal', async () => {
    await completeDays(app, 7);
    await logAccidents(20, 3);
    await dismissAdvisory();

    await setWallClock(app, '2027-01-21 12:00');

    expect(getAdvisory()).toBeNull();
  });

  test('returns after a dismissal when a later date triggers it', async () => {
    await completeDays(app, 7);
    await logAccidents(20, 3);
    await dismissAdvisory();

    await logAccidents(21, 6);

    expect(getAdvisory().kind).toBe('regression');
  });
});
