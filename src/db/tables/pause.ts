import type { LocalDate, Pause } from '@/types';

import type { Connection } from '../connection';

/** Returns the latest pause. Earlier ones are not kept. */
export function getPause(connection: Connection): Promise<Pause | null> {
  return connection.getFirstAsync('SELECT startDate, endDate FROM pause', []);
}

export async function startPause(connection: Connection, startDate: LocalDate): Promise<void> {
  await connection.runAsync('REPLACE INTO pause (id, startDate) VALUES (1, ?)', [startDate]);
}

export async function endPause(connection: Connection, endDate: LocalDate): Promise<void> {
  await connection.runAsync('UPDATE pause SET endDate = ? WHERE endDate IS NULL', [endDate]);
}
