import type { ProgramDay } from '@/types';

import type { Connection } from '../connection';

export function listProgramDays(connection: Connection): Promise<ProgramDay[]> {
  return connection.getAllAsync('SELECT * FROM programDays ORDER BY dayIndex', []);
}

export async function upsertProgramDay(connection: Connection, day: ProgramDay): Promise<void> {
  await connection.runAsync(
    `INSERT INTO programDays (dayIndex, status, variant, repeatCount,
       unlockedDate, earliestCompletionDate, completedAt, completedDate)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
     ON CONFLICT (dayIndex) DO UPDATE SET status = ?2, variant = ?3, repeatCount = ?4,
       unlockedDate = ?5, earliestCompletionDate = ?6, completedAt = ?7, completedDate = ?8`,
    [
      day.dayIndex,
      day.status,
      day.variant,
      day.repeatCount,
      day.unlockedDate,
      day.earliestCompletionDate,
      day.completedAt,
      day.completedDate,
    ],
  );
}

export async function replaceProgramDays(
  connection: Connection,
  days: readonly ProgramDay[],
): Promise<void> {
  await connection.runAsync('DELETE FROM programDays', []);
  for (const day of days) await upsertProgramDay(connection, day);
}
