import type { EventCountsByDate } from '@/lib/tallies';
import type { EventInput, EventType, LocalDate, PottyEvent, Timestamp } from '@/types';

import { getRequiredRow, type Connection, type SqlValue } from '../connection';

export type EventValues = EventInput & Timestamp;

const MAX_DATE = '9999-12-31';
const OLDEST_FIRST = 'ORDER BY localDate, at, rowid';
const NEWEST_FIRST = 'ORDER BY localDate DESC, at DESC, rowid DESC';

function toParameters({ type, at, localDate, localTime, place, note }: EventValues): SqlValue[] {
  return [type, at, localDate, localTime, place, note.trim()];
}

function buildTypeCondition(types: readonly EventType[]): string {
  return `type IN (${types.map(() => '?').join(', ')})`;
}

export function insertEvent(
  connection: Connection,
  values: EventValues,
  createdAt: number,
): Promise<PottyEvent> {
  return getRequiredRow(
    connection,
    `INSERT INTO events (type, at, localDate, localTime, place, note, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?) RETURNING *`,
    [...toParameters(values), createdAt],
  );
}

export function updateEvent(
  connection: Connection,
  id: string,
  values: EventValues,
): Promise<PottyEvent> {
  return getRequiredRow(
    connection,
    `UPDATE events SET type = ?, at = ?, localDate = ?, localTime = ?, place = ?, note = ?
     WHERE id = ? RETURNING *`,
    [...toParameters(values), id],
  );
}

/** Returns the deleted event, or null when `id` does not exist. */
export function deleteEvent(connection: Connection, id: string): Promise<PottyEvent | null> {
  return connection.getFirstAsync('DELETE FROM events WHERE id = ? RETURNING *', [id]);
}

export function findEvent(connection: Connection, id: string): Promise<PottyEvent | null> {
  return connection.getFirstAsync('SELECT * FROM events WHERE id = ?', [id]);
}

export function findFirstEvent(
  connection: Connection,
  type: EventType,
): Promise<PottyEvent | null> {
  return connection.getFirstAsync(`SELECT * FROM events WHERE type = ? ${OLDEST_FIRST} LIMIT 1`, [
    type,
  ]);
}

export function findLastEvent(
  connection: Connection,
  types: readonly EventType[],
  beforeDate: LocalDate = MAX_DATE,
): Promise<PottyEvent | null> {
  return connection.getFirstAsync(
    `SELECT * FROM events WHERE ${buildTypeCondition(types)} AND localDate < ?
     ${NEWEST_FIRST} LIMIT 1`,
    [...types, beforeDate],
  );
}

/** Finds the first event that brought one date's count of `types` up to `targetCount`. */
export function findEventReachingDailyCount(
  connection: Connection,
  types: readonly EventType[],
  targetCount: number,
): Promise<PottyEvent | null> {
  const typeCondition = buildTypeCondition(types);
  // The date index lets the subquery stop at the first matching date.
  return connection.getFirstAsync(
    `SELECT * FROM events WHERE ${typeCondition} AND localDate = (
       SELECT localDate FROM events INDEXED BY eventsByDate WHERE ${typeCondition}
       GROUP BY localDate HAVING count(*) >= ? ORDER BY localDate LIMIT 1
     ) ${OLDEST_FIRST} LIMIT 1 OFFSET ?`,
    [...types, ...types, targetCount, targetCount - 1],
  );
}

export function listEventsOfTypes(
  connection: Connection,
  types: readonly EventType[],
): Promise<PottyEvent[]> {
  return connection.getAllAsync(
    `SELECT * FROM events WHERE ${buildTypeCondition(types)} ${OLDEST_FIRST}`,
    [...types],
  );
}

export function listEventsInRange(
  connection: Connection,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<PottyEvent[]> {
  return connection.getAllAsync(
    `SELECT * FROM events WHERE localDate BETWEEN ? AND ? ${OLDEST_FIRST}`,
    [startDate, endDate],
  );
}

export function listNewestEvents(
  connection: Connection,
  offset: number,
  limit: number,
): Promise<PottyEvent[]> {
  return connection.getAllAsync(`SELECT * FROM events ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [
    limit,
    offset,
  ]);
}

export async function countEventsByDate(
  connection: Connection,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<EventCountsByDate> {
  const rows = await connection.getAllAsync<{
    localDate: LocalDate;
    type: EventType;
    count: number;
  }>(
    `SELECT localDate, type, count(*) AS count FROM events
     WHERE localDate BETWEEN ? AND ? GROUP BY localDate, type`,
    [startDate, endDate],
  );
  const countsByDate: EventCountsByDate = {};
  for (const { localDate, type, count } of rows) {
    countsByDate[localDate] = { ...countsByDate[localDate], [type]: count };
  }
  return countsByDate;
}

/** Counts the dates with events strictly between the bounds. A null `afterDate` is unbounded. */
export async function countLoggedDates(
  connection: Connection,
  afterDate: LocalDate | null,
  beforeDate: LocalDate,
): Promise<number> {
  const { count } = await getRequiredRow<{ count: number }>(
    connection,
    'SELECT count(DISTINCT localDate) AS count FROM events WHERE localDate > ? AND localDate < ?',
    [afterDate ?? '', beforeDate],
  );
  return count;
}
