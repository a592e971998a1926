import AsyncStorage from '@react-native-async-storage/async-storage';

import { spyOnConsoleError } from '../support/consoleError';
import {
  createDatabasePath,
  listEmptyTables,
  readDatabaseFiles,
  dumpTables,
} from '../support/databaseInspection';
import { createPopulatedApp, PRIVATE_TEXTS } from '../support/populatedApp';
import { relaunchTestApp } from '../support/testApp';
import { createTestPhone, launchStores } from '../support/testPhone';

let app;
let databasePath;

beforeEach(async () => {
  databasePath = createDatabasePath();
  app = await createPopulatedApp(databasePath);
});

function listPrivateTextsOnDisk() {
  const files = Object.values(readDatabaseFiles(databasePath));
  return Object.values(PRIVATE_TEXTS).filter((text) => files.some((bytes) => bytes.includes(text)));
}

describe('deleteAllData', () => {
  test('empties every table', async () => {
    const { sqlite } = app.phone.database;
    expect(listEmptyTables(sqlite)).toEqual([]);

    await app.session.deleteAllData();

    expect(Object.values(dumpTables(sqlite)).flat()).toEqual([]);
  });

  test('erases the typed text from the database file and its write-ahead log', async () => {
    // A passive checkpoint copies the text to the database file and also leaves it in the log.
    app.phone.database.sqlite.exec('PRAGMA wal_checkpoint(PASSIVE)');
    const files = readDatabaseFiles(databasePath);
    for (const text of Object.values(PRIVATE_TEXTS)) {
      expect(files['pipit.db'].includes(text)).toBe(true);
      expect(files['pipit.db-wal'].includes(text)).toBe(true);
    }

    await app.session.deleteAllData();

    expect(listPrivateTextsOnDisk()).toEqual([]);
  });

  test('cancels and dismisses the notifications through cancelAll', async () => {
    const cancelAll = jest.spyOn(app.phone.reminders, 'cancelAll');

    await app.session.deleteAllData();

    expect(cancelAll).toHaveBeenCalledTimes(1);
    expect(await app.phone.reminders.listScheduled()).toEqual([]);
  });

  test('removes the stored flags', async () => {
    app.session.saveLastTab('coach');

    await app.session.deleteAllData();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test.each(['records', 'coach', 'feedback', 'session'])(
    'resets the %s store to that of a fresh install',
    async (storeName) => {
      const freshStores = await launchStores(createTestPhone());
      app.session.saveLastTab('coach');
      app.coach.setDraft('An unsent question');
      app.feedback.showSnackbar({ title: 'Pee logged' });

      await app.session.deleteAllData();

      expect(app[storeName].state.getState()).toEqual(freshStores[storeName].state.getState());
    },
  );
});

describe('a cleanup that fails after the rows are deleted', () => {
  beforeEach(async () => {
    spyOnConsoleError();
    app.phone.database.setFailurePredicate((sql) => sql.includes('VACUUM'));
    jest
      .spyOn(app.phone.reminders, 'cancelAll')
      .mockRejectedValueOnce(new Error('Module unavailable'));
    await app.session.deleteAllData();
    app.phone.database.setFailurePredicate(null);
  });

  test('is reported', () => {
    expect(app.getSnackbar()).toEqual({ errorKind: 'cleanup' });
  });

  test('has its text erased by the next launch', async () => {
    expect(listPrivateTextsOnDisk()).not.toEqual([]);

    await relaunchTestApp(app);

    expect(listPrivateTextsOnDisk()).toEqual([]);
  });

  test('has its notifications cancelled by the next launch', async () => {
    await relaunchTestApp(app);

    expect(await app.phone.reminders.listScheduled()).toEqual([]);
  });
});
