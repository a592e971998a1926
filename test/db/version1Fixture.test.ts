import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DATABASE_VERSION } from '@/db/migrations';
import { createTimelineStore } from '@/stores/timelineStore';

import { dumpTables, listEmptyTables } from '../support/databaseInspection';
import { createTestPhone, launchStores } from '../support/testPhone';

const FIXTURE_SQL = readFileSync(join(__dirname, '../fixtures/databaseVersion1.sql'), 'utf8');
const SCHEMA_QUERY = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

let phone;
let sqlite;

beforeEach(() => {
  phone = createTestPhone({ now: '2027-01-19 15:00', timeZone: 'America/New_York' });
  ({ sqlite } = phone.database);
  sqlite.exec(FIXTURE_SQL);
});

test('the version 1 fixture has rows in every table', () => {
  expect(listEmptyTables(sqlite)).toEqual([]);
});

describe('a launch on a version 1 database', () => {
  test('ends with the version and the schema of a fresh install', async () => {
    const freshPhone = createTestPhone();
    await launchStores(freshPhone);

    await launchStores(phone);

    expect(sqlite.get('PRAGMA user_version').user_version).toBe(DATABASE_VERSION);
    expect(sqlite.all(SCHEMA_QUERY)).toEqual(freshPhone.database.sqlite.all(SCHEMA_QUERY));
  });

  test('keeps every row', async () => {
    const originalTables = dumpTables(sqlite);

    await launchStores(phone);

    expect(dumpTables(sqlite)).toMatchObject(originalTables);
  });

  test('loads every kind of record', async () => {
    const { records } = await launchStores(phone);

    expect(records.state.getState()).toMatchObject({
      child: { name: 'Zoë', ageYears: 3, startDate: '2027-01-10', nightTraining: true },
      settings: {
        language: 'en',
        briefLanguage: 'es',
        appearance: 'dark',
        caregiverNote: 'Spare clothes are in the yellow bag.',
        onboarded: true,
        regressionDismissedDate: '2027-01-14',
        noPoopDismissedDate: '2027-01-17',
      },
      programDays: [
        ...Array(5).fill({ status: 'done' }),
        { status: 'repeated', variant: 'slower', earliestCompletionDate: '2027-01-20' },
        ...Array(8).fill({ status: 'locked' }),
      ],
      pause: { startDate: '2027-01-15', endDate: '2027-01-17' },
      activity: { lastPoop: { localTime: '10:20', place: 'out', note: "At Grandma's 🐥" } },
      stars: { total: 20, today: 1 },
      badges: ['five_days', 'first_poop', 'first_dry_night', 'first_pee', 'three_successes'].map(
        (id) => ({ id }),
      ),
      moments: [
        ...Array(4).fill({ enabled: false }),
        { preset: 'bath', time: '18:30', enabled: true },
        { preset: 'bedtime', enabled: false },
        { preset: 'custom', label: 'After nap', time: '15:00', enabled: true },
      ],
      favoriteIds: ['outings', 'accidents'],
      coachMessages: [
        { role: 'user', text: 'Zoë will not sit', redactedText: '[child] will not sit' },
        { role: 'coach', text: 'Give [child] a little space.' },
        { role: 'user', status: 'failed' },
      ],
    });
  });

  test('loads all 12 events into the timeline', async () => {
    const timeline = createTimelineStore((await launchStores(phone)).database);

    await timeline.refresh();

    expect(timeline.state.getState().events).toHaveLength(12);
  });

  test('can retry the stored coach request', async () => {
    const { coach, records } = await launchStores(phone);

    await coach.retryMessage(records.state.getState().coachMessages[2].id);

    expect(phone.services.coachClient.send.mock.lastCall[0]).toMatchObject({
      message: 'And at daycare?',
      programDay: 6,
    });
  });
});
