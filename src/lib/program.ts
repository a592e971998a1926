import type { DayVariant, LocalDate, Pause, ProgramDay } from '@/types';

import { shiftDate } from './localDate';
import {
  calculateSuccessRate,
  calculateTally,
  type EventCountsByDate,
  type Tally,
} from './tallies';

export const PROGRAM_DAY_COUNT = 14;
const SLOWER_MIN_ACCIDENT_COUNT = 3;
const SLOWER_RATE_THRESHOLD = 0.5;

export function createProgramDays(startDate: LocalDate): ProgramDay[] {
  return Array.from({ length: PROGRAM_DAY_COUNT }, (_, index) => ({
    dayIndex: index + 1,
    status: index === 0 ? 'current' : 'locked',
    variant: 'standard',
    repeatCount: 0,
    unlockedDate: index === 0 ? startDate : null,
    earliestCompletionDate: index === 0 ? startDate : null,
    completedAt: null,
    completedDate: null,
  }));
}

export function isActiveDay(day: ProgramDay): boolean {
  return day.status === 'current' || day.status === 'repeated';
}

/** Returns undefined in Maintenance, when every day is done. */
export function findActiveDay(days: readonly ProgramDay[]): ProgramDay | undefined {
  return days.find(isActiveDay);
}

export function countDoneDays(days: readonly ProgramDay[]): number {
  return days.filter((day) => day.status === 'done').length;
}

export function isPaused(pause: Pause | null): boolean {
  return pause !== null && pause.endDate === null;
}

/** Returns the first date, from `today` on, on which the active `day` can be marked done. */
export function getNextCompletionDate(day: ProgramDay, today: LocalDate): LocalDate {
  const earliestDate = day.earliestCompletionDate ?? today;
  return earliestDate > today ? earliestDate : today;
}

export function canCompleteDay(day: ProgramDay, today: LocalDate): boolean {
  return getNextCompletionDate(day, today) === today;
}

export function isBeforeStart(day: ProgramDay, today: LocalDate): boolean {
  return day.dayIndex === 1 && day.unlockedDate !== null && today < day.unlockedDate;
}

export function canRepeatDay(day: ProgramDay, today: LocalDate): boolean {
  if (day.variant !== 'slower' || isBeforeStart(day, today)) return false;
  return day.status === 'current' || canCompleteDay(day, today);
}

export function repeatDay(day: ProgramDay, today: LocalDate): ProgramDay {
  return {
    ...day,
    status: 'repeated',
    repeatCount: day.repeatCount + 1,
    earliestCompletionDate: shiftDate(getNextCompletionDate(day, today), 1),
  };
}

function meetsSlowerThreshold(tally: Tally): boolean {
  const rate = calculateSuccessRate(tally);
  return (
    tally.accidentCount >= SLOWER_MIN_ACCIDENT_COUNT &&
    rate !== null &&
    rate < SLOWER_RATE_THRESHOLD
  );
}

/** Selects the variant of the day that follows one marked done on `completedDate`. */
export function selectDayVariant(
  countsByDate: EventCountsByDate,
  completedDate: LocalDate,
): DayVariant {
  const [meetsToday, meetsYesterday, meetsTwoDaysAgo] = [0, -1, -2].map((offset) =>
    meetsSlowerThreshold(calculateTally(countsByDate[shiftDate(completedDate, offset)])),
  );
  return meetsYesterday && (meetsToday || meetsTwoDaysAgo) ? 'slower' : 'standard';
}
