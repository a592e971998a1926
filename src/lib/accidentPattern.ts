import type { LocalDate, LocalTime, PottyEvent, RoutineMoment } from '@/types';

import { ACCIDENT_TYPES } from './events';
import { toLocalTime, toMinuteOfDay } from './localTime';
import { listEnabledMoments } from './moments';
import { listWeekDates } from './weekly';

const EARLIEST_TIME = '06:00';
const LATEST_TIME = '20:00';
const WINDOW_MINUTES = 60;
const MIN_DATE_COUNT = 3;
const LEAD_MINUTES = 15;

export interface AccidentPattern {
  earliestTime: LocalTime;
  dateCount: number;
  suggestedTime: LocalTime;
}

function countDatesInWindow(accidents: readonly PottyEvent[], startMinute: number): number {
  const accidentsInWindow = accidents.filter((accident) => {
    const offset = toMinuteOfDay(accident.localTime) - startMinute;
    return offset >= 0 && offset <= WINDOW_MINUTES;
  });
  return new Set(accidentsInWindow.map((accident) => accident.localDate)).size;
}

/** A moment covers a window when it lies in that window or in the hour before it. */
function isWindowCovered(moments: readonly RoutineMoment[], startMinute: number): boolean {
  return listEnabledMoments(moments).some(
    (moment) => Math.abs(toMinuteOfDay(moment.time) - startMinute) <= WINDOW_MINUTES,
  );
}

/** Finds the uncovered window with accidents on the most dates of the week; ties go to the earliest. */
export function detectAccidentPattern(
  events: readonly PottyEvent[],
  moments: readonly RoutineMoment[],
  today: LocalDate,
): AccidentPattern | null {
  const weekDates = listWeekDates(today);
  const accidents = events.filter(
    ({ type, localDate, localTime }) =>
      ACCIDENT_TYPES.includes(type) &&
      weekDates.includes(localDate) &&
      localTime >= EARLIEST_TIME &&
      localTime <= LATEST_TIME,
  );
  const [bestWindow] = [...new Set(accidents.map((accident) => toMinuteOfDay(accident.localTime)))]
    .filter((startMinute) => !isWindowCovered(moments, startMinute))
    .map((startMinute) => ({ startMinute, dateCount: countDatesInWindow(accidents, startMinute) }))
    .sort(
      (first, second) =>
        second.dateCount - first.dateCount || first.startMinute - second.startMinute,
    );
  if (!bestWindow || bestWindow.dateCount < MIN_DATE_COUNT) return null;
  return {
    earliestTime: toLocalTime(bestWindow.startMinute),
    dateCount: bestWindow.dateCount,
    suggestedTime: toLocalTime(bestWindow.startMinute - LEAD_MINUTES),
  };
}
