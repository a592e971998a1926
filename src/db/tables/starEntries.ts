import { STARS_PER_DONE_DAY, STARS_PER_SUCCESS } from '@/lib/rewards';
import type { LocalDate, PottyEvent, Timestamp } from '@/types';

import { getRequiredRow, type Connection } from '../connection';

export interface StarCounts {
  total: number;
  today: number;
}

export function countStars(connection: Connection, today: LocalDate): Promise<StarCounts> {
  return getRequiredRow(
    connection,
    `SELECT (SELECT coalesce(sum(amount), 0) FROM starEntries) AS total,
            (SELECT coalesce(sum(amount), 0) FROM starEntries WHERE localDate = ?) AS today`,
    [today],
  );
}

export async function insertSuccessStar(connection: Connection, event: PottyEvent): Promise<void> {
  await connection.runAsync(
    `INSERT INTO starEntries (eventId, amount, reason, at, localDate) VALUES (?, ?, 'success', ?, ?)`,
    [event.id, STARS_PER_SUCCESS, event.at, event.localDate],
  );
}

export async function deleteSuccessStar(connection: Connection, eventId: string): Promise<void> {
  await connection.runAsync('DELETE FROM starEntries WHERE eventId = ?', [eventId]);
}

export async function insertDoneDayStars(connection: Connection, now: Timestamp): Promise<void> {
  await connection.runAsync(
    `INSERT INTO starEntries (amount, reason, at, localDate) VALUES (?, 'day_done', ?, ?)`,
    [STARS_PER_DONE_DAY, now.at, now.localDate],
  );
}
