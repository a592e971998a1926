import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import type { Database } from 'node-sqlite3-wasm';

// Its afterAll hook closes the databases, and must be registered before the one that deletes them.
import './testDatabase';

const temporaryDirectories: string[] = [];

afterAll(() => temporaryDirectories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Returns the path of a database file in a new temporary directory. */
export function createDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), 'pipit-database-'));
  temporaryDirectories.push(directory);
  return join(directory, 'pipit.db');
}

/** Returns the bytes of the database file and its journals, by file name. */
export function readDatabaseFiles(databasePath: string) {
  const directory = dirname(databasePath);
  const files = readdirSync(directory, { withFileTypes: true }).filter((entry) => entry.isFile());
  return Object.fromEntries(files.map(({ name }) => [name, readFileSync(join(directory, name))]));
}

/** Returns every row, by table name. */
export function dumpTables(sqlite: Database) {
  const tables = sqlite.all(`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`);
  return Object.fromEntries(
    tables.map(({ name }) => [name, sqlite.all(`SELECT * FROM "${name}" ORDER BY rowid`)]),
  );
}

export function listEmptyTables(sqlite: Database) {
  return Object.entries(dumpTables(sqlite)).flatMap(([name, rows]) =>
    rows.length === 0 ? [name] : [],
  );
}
