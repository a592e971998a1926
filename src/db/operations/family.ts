import { PRESET_MOMENTS } from '@/lib/moments';
import { createProgramDays } from '@/lib/program';
import type { ChildProfile } from '@/types';

import type { Connection } from '../connection';
import { getChild, insertChild, updateChild } from '../tables/child';
import { replaceProgramDays } from '../tables/programDays';
import { insertMoment } from '../tables/routineMoments';
import { updateProgramStartDate } from './program';

async function insertFamily(
  connection: Connection,
  profile: ChildProfile,
  createdAt: number,
): Promise<void> {
  await insertChild(connection, profile, createdAt);
  await replaceProgramDays(connection, createProgramDays(profile.startDate));
  for (const { preset, time } of PRESET_MOMENTS) {
    await insertMoment(connection, { label: preset, preset, time, enabled: false });
  }
}

/** The first save also creates the program and the preset moments. */
export async function upsertChildProfile(
  connection: Connection,
  profile: ChildProfile,
  savedAt: number,
): Promise<void> {
  const child = await getChild(connection);
  if (!child) return insertFamily(connection, profile, savedAt);
  await updateChild(connection, profile);
  if (profile.startDate !== child.startDate)
    await updateProgramStartDate(connection, profile.startDate);
}

/** Reads the table names from the schema, so that a table added later is never missed. */
export async function deleteAllRows(connection: Connection): Promise<void> {
  const tables = await connection.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
    [],
  );
  for (const { name } of tables) await connection.runAsync(`DELETE FROM "${name}"`, []);
}
