import { createDatabase } from '@/db/database';
import { DATABASE_VERSION } from '@/db/migrations';

import { createTestDatabase } from '../support/testDatabase';

describe.each(['BEGIN', 'CREATE TABLE', 'PRAGMA user_version =', 'COMMIT'])(
  'a migration that fails at "%s"',
  (statement) => {
    let testDatabase;
    let database;

    beforeEach(async () => {
      testDatabase = createTestDatabase();
      testDatabase.setFailurePredicate((sql) => sql.includes(statement));
      database = createDatabase(async () => testDatabase.connection);
      await expect(database.open()).rejects.toThrow('Injected failure');
    });

    test('leaves no table and no version', () => {
      expect(testDatabase.sqlite.all('SELECT name FROM sqlite_schema')).toEqual([]);
      expect(testDatabase.sqlite.get('PRAGMA user_version').user_version).toBe(0);
    });

    test('succeeds on a retry', async () => {
      testDatabase.setFailurePredicate(null);

      await database.open();

      expect(testDatabase.sqlite.get('PRAGMA user_version').user_version).toBe(DATABASE_VERSION);
    });
  },
);

test('a migration that fails at its last table leaves none of its earlier tables', async () => {
  const { connection, sqlite } = createTestDatabase();
  sqlite.exec('CREATE TABLE settings (id)');

  await expect(createDatabase(async () => connection).open()).rejects.toThrow('already exists');

  expect(sqlite.all('SELECT name FROM sqlite_schema')).toEqual([{ name: 'settings' }]);
});
