import AsyncStorage from '@react-native-async-storage/async-storage';

import { DATABASE_VERSION } from '@/db/migrations';
import { writeLastTab } from '@/services/storedFlags';

import { spyOnConsoleError } from '../support/consoleError';
import { createDatabasePath, dumpTables, readDatabaseFiles } from '../support/databaseInspection';
import { createPopulatedApp } from '../support/populatedApp';
import { createTestApp } from '../support/testApp';
import { createTestPhone, launchStores } from '../support/testPhone';

test('a launch on a reopened database file loads the same records', async () => {
  const databasePath = createDatabasePath();
  const app = await createPopulatedApp(databasePath);
  app.phone.database.sqlite.close();

  const stores = await launchStores(createTestPhone({ databasePath, now: '2027-01-14 13:00' }));

  expect(stores.records.state.getState()).toEqual(app.getRecords());
});

test('a failed compaction does not block the launch', async () => {
  const consoleError = spyOnConsoleError();
  const phone = createTestPhone();
  phone.database.setFailurePredicate((sql) => sql.includes('VACUUM'));

  const { session } = await launchStores(phone);

  expect(consoleError).toHaveBeenCalledTimes(1);
  expect(session.state.getState().status).toBe('ready');
});

test('a failed checkpoint does not block the launch', async () => {
  spyOnConsoleError();
  const { phone } = await createTestApp();
  phone.database.setFailurePredicate((sql) => sql.includes('wal_checkpoint'));

  const { session } = await launchStores(phone);

  expect(session.state.getState().status).toBe('ready');
});

describe('the stored flags', () => {
  test('restore the last tab', async () => {
    const app = await createTestApp();
    app.session.saveLastTab('scripts');

    const { session } = await launchStores(app.phone);

    expect(session.state.getState().lastTab).toBe('scripts');
  });

  test('do not skip setup when the database is empty', async () => {
    await writeLastTab('coach');

    const { session, records } = await launchStores(createTestPhone());

    expect(records.state.getState().settings.onboarded).toBe(false);
    expect(session.state.getState().lastTab).toBe('today');
  });

  test('do not hide the records when they are unreadable', async () => {
    const app = await createTestApp();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('The manifest is corrupt'));

    const { session, records } = await launchStores(app.phone);

    expect(session.state.getState().status).toBe('ready');
    expect(records.state.getState().settings.onboarded).toBe(true);
  });
});

describe.each([
  ['open', (phone) => phone.services.openDatabase.mockRejectedValueOnce(new Error('I/O error'))],
  ['read', (phone) => phone.database.setFailurePredicate((sql) => sql.includes('FROM badges'))],
])('a launch that cannot %s the database', (_description, injectFailure) => {
  let app;
  let originalTables;

  beforeEach(async () => {
    spyOnConsoleError();
    app = await createPopulatedApp();
    originalTables = dumpTables(app.phone.database.sqlite);
    injectFailure(app.phone);
  });

  test('fails and changes no row', async () => {
    const { session } = await launchStores(app.phone);

    expect(session.state.getState().status).toBe('failed');
    expect(dumpTables(app.phone.database.sqlite)).toEqual(originalTables);
  });

  test('loads the records on a retry', async () => {
    const { session, records } = await launchStores(app.phone);
    app.phone.database.setFailurePredicate(null);

    await session.launchApp();

    expect(session.state.getState().status).toBe('ready');
    expect(records.state.getState()).toEqual(app.getRecords());
  });
});

test.each(['WAL', 'DELETE'])(
  'a newer database in %s journal mode is left byte-for-byte untouched',
  async (journalMode) => {
    spyOnConsoleError();
    const databasePath = createDatabasePath();
    const { sqlite } = (await createPopulatedApp(databasePath)).phone.database;
    sqlite.exec(
      `PRAGMA journal_mode = ${journalMode}; PRAGMA user_version = ${DATABASE_VERSION + 1}`,
    );
    sqlite.close();
    const originalBytes = Buffer.concat(Object.values(readDatabaseFiles(databasePath)));

    const { session } = await launchStores(createTestPhone({ databasePath }));

    const bytes = Buffer.concat(Object.values(readDatabaseFiles(databasePath)));
    expect(session.state.getState().status).toBe('newerDatabase');
    expect(bytes.equals(originalBytes)).toBe(true);
  },
);
