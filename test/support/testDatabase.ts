import { Database } from 'node-sqlite3-wasm';

import type { Connection } from '@/db/connection';

const openDatabases = new Set<Database>();

afterAll(() => openDatabases.forEach((database) => database.isOpen && database.close()));

/** Real SQLite behind expo-sqlite's asynchronous API. Without `filePath`, it is in memory. */
export function createTestDatabase(filePath?: string) {
  const sqlite = new Database(filePath);
  openDatabases.add(sqlite);
  // This build has no shared memory, so WAL mode requires an exclusive lock.
  sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
  let shouldFail: ((sql: string) => boolean) | null = null;

  async function runStatement<Result>(sql: string, run: () => Result) {
    if (shouldFail?.(sql)) throw new Error(`Injected failure at: ${sql}`);
    return run();
  }

  const connection: Connection = {
    execAsync: (sql) => runStatement(sql, () => sqlite.exec(sql)),
    runAsync: (sql, parameters) => runStatement(sql, () => sqlite.run(sql, parameters)),
    getFirstAsync: (sql, parameters) => runStatement(sql, () => sqlite.get(sql, parameters)),
    getAllAsync: (sql, parameters) => runStatement(sql, () => sqlite.all(sql, parameters)),
  };

  return {
    connection,
    /** Synchronous access for assertions. It bypasses the injected failures. */
    sqlite,
    /** Fails each statement that matches `predicate`, until it is set to null. */
    setFailurePredicate(predicate: typeof shouldFail) {
      shouldFail = predicate;
    },
  };
}
