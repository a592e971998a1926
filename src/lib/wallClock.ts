import type { Timestamp, WallClock } from '@/types';

import { getDateTimeFormat } from './dateTimeFormat';
import { MINUTE_MS, MINUTES_PER_DAY } from './localTime';

const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

/** Uses Intl, because the local getters of Hermes's Date keep the old zone until a restart. */
export function toTimestamp(at: number, timeZone: string): Timestamp {
  const parts = getDateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  }).formatToParts(at);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { at, localDate: `${year}-${month}-${day}`, localTime: `${hour}:${minute}` };
}

/** Returns the instant at which a clock in UTC shows `wallClock`. */
export function toUtcInstant({ localDate, localTime }: WallClock): number {
  return Date.parse(`${localDate}T${localTime}:00Z`);
}

export function isSameWallClock(first: WallClock, second: WallClock): boolean {
  return first.localDate === second.localDate && first.localTime === second.localTime;
}

function getUtcOffset(timestamp: Timestamp): number {
  return toUtcInstant(timestamp) - Math.floor(timestamp.at / MINUTE_MS) * MINUTE_MS;
}

/**
 * Returns the instant at which a clock in `timeZone` shows `wallClock`. A time that occurs twice
 * resolves to its first occurrence; a skipped time uses the offset from before the transition.
 */
export function toInstant(wallClock: WallClock, timeZone: string): number {
  const utcInstant = toUtcInstant(wallClock);
  const beforeTransition = utcInstant - getUtcOffset(toTimestamp(utcInstant - DAY_MS, timeZone));
  const afterTransition = utcInstant - getUtcOffset(toTimestamp(utcInstant + DAY_MS, timeZone));
  const match = [beforeTransition, afterTransition].find((at) =>
    isSameWallClock(toTimestamp(at, timeZone), wallClock),
  );
  return match ?? beforeTransition;
}

/** Returns the instant of `original` after its wall clock is edited to `wallClock`. */
export function toEditedInstant(
  original: Timestamp,
  wallClock: WallClock,
  timeZone: string,
): number {
  if (isSameWallClock(original, wallClock)) return original.at;
  const isFromCurrentZone = isSameWallClock(original, toTimestamp(original.at, timeZone));
  const sameOffsetInstant = toUtcInstant(wallClock) - getUtcOffset(original);
  const isOffsetValid = isSameWallClock(wallClock, toTimestamp(sameOffsetInstant, timeZone));
  // An event from another zone or from a repeated hour keeps its offset, so it stays in order
  // among that date's events.
  return isFromCurrentZone && !isOffsetValid ? toInstant(wallClock, timeZone) : sameOffsetInstant;
}
