import type { BadgeId, EarnedBadge, Timestamp } from '@/types';

import type { Connection } from '../connection';

export function listEarnedBadges(connection: Connection): Promise<EarnedBadge[]> {
  return connection.getAllAsync('SELECT * FROM badges', []);
}

/** Keeps the existing date when the badge is already earned. */
export async function insertBadge(
  connection: Connection,
  id: BadgeId,
  earned: Timestamp,
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO badges (id, earnedAt, earnedDate) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    [id, earned.at, earned.localDate],
  );
}

export async function replaceBadge(
  connection: Connection,
  id: BadgeId,
  earned: Timestamp,
): Promise<void> {
  await connection.runAsync('REPLACE INTO badges (id, earnedAt, earnedDate) VALUES (?, ?, ?)', [
    id,
    earned.at,
    earned.localDate,
  ]);
}

export async function deleteBadge(connection: Connection, id: BadgeId): Promise<void> {
  await connection.runAsync('DELETE FROM badges WHERE id = ?', [id]);
}
