import { createSerialQueue } from '@/lib/serialQueue';

import type { Connection } from './connection';
import { listPendingMigrations, runMigrations } from './migrations';

const TRUNCATE_WAL_SQL = 'PRAGMA wal_checkpoint(TRUNCATE)';

export type Operation<Result> = (connection: Connection) => Promise<Result>;

/**
 * The app's one connection. Every access is queued, because overlapping expo-sqlite transactions
 * roll back each other's statements.
 */
export interface Database {
  /** Opens and migrates the database. It can be called again after a failure. */
  open(): Promise<void>;
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction: all of it is saved, or none. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  /** Empties the write-ahead log, which holds earlier versions of changed pages. */
  checkpoint(): Promise<void>;
  /** Removes deleted text from the database file and its write-ahead log. */
  compact(): Promise<void>;
}

async function runTransaction<Result>(
  connection: Connection,
  operation: Operation<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not hide `error`.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(openConnection: () => Promise<Connection>): Database {
  const enqueue = createSerialQueue();
  let openedConnection: Connection | undefined;

  function runQueued<Result>(operation: Operation<Result>): Promise<Result> {
    return enqueue(async () => {
      openedConnection ??= await openConnection();
      return operation(openedConnection);
    });
  }

  return {
    open: () =>
      runQueued(async (connection) => {
        // The version check comes first, because `journal_mode` writes to the file.
        const migrations = await listPendingMigrations(connection);
        await connection.execAsync(
          'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
        );
        if (migrations.length > 0) {
          await runTransaction(connection, () => runMigrations(connection, migrations));
        }
      }),
    read: runQueued,
    write: (operation) => runQueued((connection) => runTransaction(connection, operation)),
    checkpoint: () => runQueued((connection) => connection.execAsync(TRUNCATE_WAL_SQL)),
    compact: () => runQueued((connection) => connection.execAsync(`VACUUM; ${TRUNCATE_WAL_SQL}`)),
  };
}
