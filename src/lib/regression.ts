import type { LocalDate, Pause, ProgramDay } from '@/types';

import { listDatesEndingOn, shiftDate } from './localDate';
import { calculateTally, type EventCountsByDate } from './tallies';

const REQUIRED_DAY_INDEX = 7;
const BASELINE_DATE_COUNT = 3;
const MIN_ACCIDENT_INCREASE = 3;
const VISIBLE_DATE_COUNT = 3;
const SUPPRESSED_DATE_COUNT_AFTER_PAUSE = 3;

export interface RegressionInput {
  countsByDate: EventCountsByDate;
  programDays: readonly ProgramDay[];
  pause: Pause | null;
  today: LocalDate;
}

function calculateBaseline(countsByDate: EventCountsByDate, date: LocalDate): number {
  const accidentCounts = listDatesEndingOn(shiftDate(date, -1), BASELINE_DATE_COUNT)
    .filter((baselineDate) => baselineDate in countsByDate)
    .map((baselineDate) => calculateTally(countsByDate[baselineDate]).accidentCount);
  if (accidentCounts.length === 0) return 0;
  return accidentCounts.reduce((total, count) => total + count) / accidentCounts.length;
}

function exceedsBaseline(countsByDate: EventCountsByDate, date: LocalDate): boolean {
  const { accidentCount } = calculateTally(countsByDate[date]);
  return accidentCount - calculateBaseline(countsByDate, date) >= MIN_ACCIDENT_INCREASE;
}

function isSuppressedByPause(pause: Pause | null, today: LocalDate): boolean {
  if (pause === null) return false;
  return (
    pause.endDate === null || today <= shiftDate(pause.endDate, SUPPRESSED_DATE_COUNT_AFTER_PAUSE)
  );
}

/** Returns the latest date whose regression card is still visible on `today`, or null. */
export function detectRegression({
  countsByDate,
  programDays,
  pause,
  today,
}: RegressionInput): LocalDate | null {
  const firstDate = programDays.find((day) => day.dayIndex === REQUIRED_DAY_INDEX)?.completedDate;
  if (!firstDate || isSuppressedByPause(pause, today)) return null;
  const triggerDates = listDatesEndingOn(today, VISIBLE_DATE_COUNT).filter(
    (date) => date >= firstDate && exceedsBaseline(countsByDate, date),
  );
  return triggerDates.at(-1) ?? null;
}
