import type { Child, ChildProfile } from '@/types';

import type { Connection, SqlValue, StoredRow } from '../connection';

function toParameters({ name, ageYears, startDate, nightTraining }: ChildProfile): SqlValue[] {
  return [name.trim(), ageYears, startDate, Number(nightTraining)];
}

export async function getChild(connection: Connection): Promise<Child | null> {
  const row = await connection.getFirstAsync<StoredRow<Child>>('SELECT * FROM child', []);
  return row && { ...row, nightTraining: row.nightTraining === 1 };
}

export async function insertChild(
  connection: Connection,
  profile: ChildProfile,
  createdAt: number,
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO child (name, ageYears, startDate, nightTraining, createdAt) VALUES (?, ?, ?, ?, ?)',
    [...toParameters(profile), createdAt],
  );
}

export async function updateChild(connection: Connection, profile: ChildProfile): Promise<void> {
  await connection.runAsync(
    'UPDATE child SET name = ?, ageYears = ?, startDate = ?, nightTraining = ?',
    toParameters(profile),
  );
}
