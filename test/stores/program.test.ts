import { loadProgramTotals } from '@/db/reports';
import { canCompleteDay, findActiveDay, isBeforeStart } from '@/lib/program';

import { dumpTables } from '../support/databaseInspection';
import { createPopulatedApp } from '../support/populatedApp';
import {
  completeDays,
  createTestApp,
  logEventsAt,
  relaunchTestApp,
  setWallClock,
} from '../support/testApp';

const TODAY = '2027-01-10';

function listStatuses(app) {
  return app.getRecords().programDays.map(({ status }) => status);
}

function editProfile(app, changes) {
  return app.actions.saveChildProfile({ ...app.getRecords().child, ...changes });
}

describe('completeProgramDay', () => {
  test('makes the next day current, completable from the next date', async () => {
    const app = await createTestApp();

    await app.actions.completeProgramDay();

    expect(listStatuses(app)).toEqual(['done', 'current', ...Array(12).fill('locked')]);
    expect(app.getDay(2).earliestCompletionDate).toBe('2027-01-11');
  });

  test('completes one day and awards 3 stars on a double tap', async () => {
    const app = await createTestApp();

    const results = await Promise.all([
      app.actions.completeProgramDay(),
      app.actions.completeProgramDay(),
    ]);

    expect(results.map(({ value }) => value)).toEqual([1, null]);
    expect(app.getRecords().stars.total).toBe(3);
  });

  test('completes two days a minute apart across midnight', async () => {
    const app = await createTestApp({ now: '2027-01-10 23:59' });
    await app.actions.completeProgramDay();
    await setWallClock(app, '2027-01-11 00:00');

    await app.actions.completeProgramDay();

    expect(app.getDay(2).status).toBe('done');
  });

  test('completes nothing after the clock moves to an earlier date', async () => {
    const app = await createTestApp();
    await app.actions.completeProgramDay();
    await setWallClock(app, '2027-01-09 12:00');

    await app.actions.completeProgramDay();

    expect(app.getDay(2).status).toBe('current');
  });

  test('awards no stars in Maintenance', async () => {
    const app = await createTestApp();
    await completeDays(app, 14);

    await app.actions.completeProgramDay();

    expect(listStatuses(app)).toEqual(Array(14).fill('done'));
    expect(app.getRecords().stars.total).toBe(42);
  });
});

test('Day 4 is still active after five dates without a launch', async () => {
  const app = await createTestApp();
  await completeDays(app, 3);
  app.phone.clock.setWallClockSilently('2027-01-18 12:00');

  const relaunchedApp = await relaunchTestApp(app);

  expect(findActiveDay(relaunchedApp.getRecords().programDays).dayIndex).toBe(4);
});

test('the program totals cover only the dates from Day 1 to Day 14', async () => {
  const app = await createTestApp();
  await logEventsAt(app, '2027-01-09 12:00', ['pee']);
  await logEventsAt(app, '2027-01-10 12:00', ['pee', 'poop', 'accident_pee']);
  await completeDays(app, 14);
  await app.actions.logEvent('pee');

  const totals = await app.database.read((connection) =>
    loadProgramTotals(connection, '2027-01-24'),
  );

  expect(totals).toEqual({
    startDate: TODAY,
    endDate: '2027-01-23',
    successCount: 2,
    accidentCount: 1,
  });
});

describe('startDate', () => {
  test('in the future keeps Day 1 from being completed', async () => {
    const app = await createTestApp({ profile: { startDate: '2027-01-11' } });

    await app.actions.completeProgramDay();

    expect(app.getDay(1)).toMatchObject({
      status: 'current',
      earliestCompletionDate: '2027-01-11',
    });
    expect(isBeforeStart(app.getDay(1), TODAY)).toBe(true);
  });

  test('in the future does not block logging', async () => {
    const app = await createTestApp({ profile: { startDate: '2027-01-20' } });

    await app.actions.logEvent('pee');

    expect(app.listEvents()).toHaveLength(1);
  });

  test('in the past begins at Day 1', async () => {
    const app = await createTestApp({ profile: { startDate: '2027-01-02' } });

    expect(listStatuses(app)).toEqual(['current', ...Array(13).fill('locked')]);
  });

  test('edited before Day 1 is done moves Day 1', async () => {
    const app = await createTestApp();

    await editProfile(app, { startDate: '2027-01-20' });

    expect(app.getDay(1).earliestCompletionDate).toBe('2027-01-20');
  });

  test('edited to the future puts a repeated Day 1 before the start', async () => {
    const app = await createTestApp();
    await app.actions.setDayVariant('slower');
    await app.actions.repeatProgramDay();

    await editProfile(app, { startDate: '2027-01-20' });

    expect(isBeforeStart(app.getDay(1), TODAY)).toBe(true);
  });

  test('edited after Day 1 is done changes no day', async () => {
    const app = await createTestApp();
    await app.actions.completeProgramDay();
    const { programDays } = app.getRecords();

    await editProfile(app, { startDate: '2027-01-20' });

    expect(app.getRecords()).toMatchObject({ programDays, child: { startDate: '2027-01-20' } });
  });
});

describe('resetProgram', () => {
  test('makes Day 1 current and locks the other days', async () => {
    const app = await createTestApp();
    await completeDays(app, 3);

    await app.actions.resetProgram();

    expect(listStatuses(app)).toEqual(['current', ...Array(13).fill('locked')]);
  });

  test('makes a repeated Day 1 standard and completable today', async () => {
    const app = await createTestApp();
    await app.actions.setDayVariant('slower');
    await app.actions.repeatProgramDay();

    await app.actions.resetProgram();

    expect(app.getDay(1)).toMatchObject({ status: 'current', variant: 'standard', repeatCount: 0 });
    expect(canCompleteDay(app.getDay(1), TODAY)).toBe(true);
  });

  test('keeps every other table, with its stars and program badges', async () => {
    const app = await createPopulatedApp();
    await completeDays(app, 10);
    const tables = dumpTables(app.phone.database.sqlite);

    await app.actions.resetProgram();

    expect(dumpTables(app.phone.database.sqlite)).toEqual({
      ...tables,
      programDays: expect.anything(),
    });
  });
});

test('pauseProgram keeps the days, the events and the enabled moments', async () => {
  const app = await createPopulatedApp();
  const { programDays, events, routineMoments } = dumpTables(app.phone.database.sqlite);

  await app.actions.pauseProgram();

  expect(dumpTables(app.phone.database.sqlite)).toMatchObject({
    pause: [{ startDate: '2027-01-14', endDate: null }],
    programDays,
    events,
    routineMoments: routineMoments.map((moment) => ({ ...moment, notificationId: null })),
  });
});

test('logging works during a pause', async () => {
  const app = await createTestApp();
  await app.actions.pauseProgram();

  await app.actions.logEvent('pee');

  expect(app.getRecords().stars.total).toBe(1);
});
