import type { EventType, LocalDate, Timestamp } from '@/types';

import { shiftDate } from './localDate';

export const EVENT_TYPES: readonly EventType[] = [
  'pee',
  'poop',
  'sit_no_result',
  'accident_pee',
  'accident_poop',
  'diaper_poop',
  'dry_check',
  'night_dry',
  'night_wet',
];
export const SUCCESS_TYPES: readonly EventType[] = ['pee', 'poop'];
export const ACCIDENT_TYPES: readonly EventType[] = ['accident_pee', 'accident_poop'];
export const POOP_TYPES: readonly EventType[] = ['poop', 'accident_poop', 'diaper_poop'];
export const NIGHT_TYPES: readonly EventType[] = ['night_dry', 'night_wet'];

export const MAX_NOTE_LENGTH = 200;
const MAX_DAYS_BACK = 7;

export type EventTimeError = 'future' | 'tooOld';

export function getEarliestEventDate(today: LocalDate): LocalDate {
  return shiftDate(today, -MAX_DAYS_BACK);
}

export function validateEventTime(eventTime: Timestamp, now: Timestamp): EventTimeError | null {
  if (eventTime.at > now.at) return 'future';
  return eventTime.localDate < getEarliestEventDate(now.localDate) ? 'tooOld' : null;
}
