import { getRequiredRow, type Connection } from '../connection';
import { CREATE_TABLES_SQL } from './001-createTables';

interface Migration {
  version: number;
  sql: string;
}

/** Append only: a released migration never changes. */
const MIGRATIONS: readonly Migration[] = [{ version: 1, sql: CREATE_TABLES_SQL }];

export const DATABASE_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`user_version must be at most ${DATABASE_VERSION}, received ${version}`);
  }
}

export async function listPendingMigrations(connection: Connection): Promise<Migration[]> {
  const { user_version: version } = await getRequiredRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
    [],
  );
  if (version > DATABASE_VERSION) throw new NewerDatabaseError(version);
  return MIGRATIONS.filter((migration) => migration.version > version);
}

export async function runMigrations(
  connection: Connection,
  migrations: readonly Migration[],
): Promise<void> {
  for (const { version, sql } of migrations) {
    await connection.execAsync(sql);
    await connection.execAsync(`PRAGMA user_version = ${version}`);
  }
}
