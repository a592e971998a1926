import type { LocalDate, PottyEvent } from '@/types';

import { listDatesEndingOn, shiftDate } from './localDate';
import { classifyNights } from './nights';

const WEEK_DATE_COUNT = 7;

export function getWeekStartDate(today: LocalDate): LocalDate {
  return shiftDate(today, 1 - WEEK_DATE_COUNT);
}

export function listWeekDates(today: LocalDate): LocalDate[] {
  return listDatesEndingOn(today, WEEK_DATE_COUNT);
}

/** `events` must include the evening before the week, whose wet events belong to its first night. */
export function countDryNights(events: readonly PottyEvent[], today: LocalDate): number {
  const outcomes = classifyNights(events);
  return listWeekDates(today).filter((date) => outcomes.get(date) === 'dry').length;
}
