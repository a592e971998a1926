import { createDatabase } from '@/db/database';
import { insertFavorite, listFavoriteIds } from '@/db/tables/favorites';

import { flushPromises } from '../support/testApp';
import { createTestDatabase } from '../support/testDatabase';

let database;
let openConnection;

beforeEach(async () => {
  openConnection = jest.fn().mockResolvedValue(createTestDatabase().connection);
  database = createDatabase(openConnection);
  await database.open();
});

function runFailingWrite() {
  return database.write(async (connection) => {
    await insertFavorite(connection, 'regression', 2);
    await flushPromises();
    throw new Error('The operation failed');
  });
}

test('a failed write rolls back only itself among overlapping writes', async () => {
  const results = await Promise.allSettled([
    database.write((connection) => insertFavorite(connection, 'accidents', 1)),
    runFailingWrite(),
    database.write((connection) => insertFavorite(connection, 'outings', 3)),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await database.read(listFavoriteIds)).toEqual(['accidents', 'outings']);
});

test('a read that overlaps a write sees no uncommitted row', async () => {
  const write = runFailingWrite().catch(() => undefined);
  await flushPromises();

  const favoriteIds = await database.read(listFavoriteIds);
  await write;

  expect(favoriteIds).toEqual([]);
});

test('write rejects with the original error when SQLite has already rolled back', async () => {
  const write = database.write(async (connection) => {
    await connection.execAsync('ROLLBACK');
    throw new Error('database or disk is full');
  });

  await expect(write).rejects.toThrow('database or disk is full');
});

test('every access uses one connection', async () => {
  await Promise.all([database.open(), database.read(listFavoriteIds), database.compact()]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});
