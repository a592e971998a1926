import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '@/types';

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns `dateCount` consecutive dates, oldest first, the last being `endDate`. */
export function listDatesEndingOn(endDate: LocalDate, dateCount: number): LocalDate[] {
  return Array.from({ length: dateCount }, (_, index) => shiftDate(endDate, index + 1 - dateCount));
}
