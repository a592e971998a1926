import { canRepeatDay, isBeforeStart } from '@/lib/program';

import { createTestApp, logEventsAt, setWallClock } from '../support/testApp';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THRESHOLD_EVENT_TYPES = ['accident_pee', 'accident_pee', 'accident_pee', 'pee'];

let app;

beforeEach(async () => {
  app = await createTestApp({ now: `${MONDAY} 09:00` });
});

test.each([
  ['Tuesday evening', TUESDAY, '20:00'],
  ['Wednesday morning', WEDNESDAY, '07:00'],
])(
  'a day done on %s, after 3 accidents and 1 success on Monday and Tuesday, unlocks a slower day',
  async (_description, date, time) => {
    await logEventsAt(app, `${MONDAY} 12:00`, THRESHOLD_EVENT_TYPES);
    await logEventsAt(app, `${TUESDAY} 12:00`, THRESHOLD_EVENT_TYPES);
    await setWallClock(app, `${date} ${time}`);

    await app.actions.completeProgramDay();

    expect(app.getDay(2).variant).toBe('slower');
    expect(canRepeatDay(app.getDay(2), date)).toBe(true);
  },
);

describe('setDayVariant', () => {
  test('changes only the variant of the active day', async () => {
    await app.actions.completeProgramDay();
    const { programDays } = app.getRecords();

    await app.actions.setDayVariant('slower');

    expect(app.getRecords().programDays).toEqual(
      programDays.with(1, { ...programDays[1], variant: 'slower' }),
    );
  });

  test('switches a slower day back to standard', async () => {
    await app.actions.setDayVariant('slower');

    await app.actions.setDayVariant('standard');

    expect(app.getDay(1).variant).toBe('standard');
  });
});

describe('repeatProgramDay', () => {
  test('does not repeat a standard day', async () => {
    await app.actions.repeatProgramDay();

    expect(app.getDay(1)).toMatchObject({ status: 'current', repeatCount: 0 });
  });

  test('adds one date to an earliestCompletionDate in the future', async () => {
    await app.actions.completeProgramDay();
    await app.actions.setDayVariant('slower');

    await app.actions.repeatProgramDay();

    expect(app.getDay(2)).toMatchObject({
      status: 'repeated',
      repeatCount: 1,
      earliestCompletionDate: WEDNESDAY,
    });
  });

  test('moves an earliestCompletionDate in the past to tomorrow', async () => {
    await app.actions.setDayVariant('slower');
    await setWallClock(app, '2027-01-20 09:00');

    await app.actions.repeatProgramDay();

    expect(app.getDay(1).earliestCompletionDate).toBe('2027-01-21');
  });

  test('repeats once on a double tap', async () => {
    await app.actions.setDayVariant('slower');

    await Promise.all([app.actions.repeatProgramDay(), app.actions.repeatProgramDay()]);

    expect(app.getDay(1)).toMatchObject({ repeatCount: 1, earliestCompletionDate: TUESDAY });
  });

  test('repeats again on the new earliestCompletionDate', async () => {
    await app.actions.setDayVariant('slower');
    await app.actions.repeatProgramDay();
    await setWallClock(app, `${TUESDAY} 00:00`);

    await app.actions.repeatProgramDay();

    expect(app.getDay(1)).toMatchObject({ repeatCount: 2, earliestCompletionDate: WEDNESDAY });
  });

  test('does not put Day 1 before the start', async () => {
    await app.actions.setDayVariant('slower');

    await app.actions.repeatProgramDay();

    expect(isBeforeStart(app.getDay(1), MONDAY)).toBe(false);
  });
});
