import { differenceInHours } from 'date-fns/differenceInHours';

import type { LocalDate, PottyEvent, Timestamp } from '@/types';

import { POOP_TYPES } from './events';
import { countDaysBetween, listDatesEndingOn, shiftDate } from './localDate';
import { classifyNights, type NightOutcome } from './nights';
import type { EventCounts, EventCountsByDate } from './tallies';

const SUMMARY_DATE_COUNT = 14;
/** A gap that starts earlier than this before the summary is most likely a period without logging. */
const MAX_GAP_LOOKBACK_DAYS = 7;

export interface PoopGap {
  start: Timestamp;
  end: Timestamp;
  hourCount: number;
  hasUnloggedDates: boolean;
}

export interface DateSummary {
  date: LocalDate;
  /** Undefined when nothing was logged on `date`. */
  counts: EventCounts | undefined;
  night: NightOutcome | undefined;
}

export interface HealthSummary {
  startDate: LocalDate;
  endDate: LocalDate;
  dates: DateSummary[];
  sinceLastPoop: PoopGap | null;
  longestGap: PoopGap | null;
  eventsWithNotes: PottyEvent[];
}

export interface HealthRecords {
  /** Oldest first, from the date before the summary, whose evening belongs to its first night. */
  events: PottyEvent[];
  /** Covers the summary and every date since `previousPoop`. */
  countsByDate: EventCountsByDate;
  /** The last poop before the summary. */
  previousPoop: PottyEvent | null;
}

export function getSummaryStartDate(today: LocalDate): LocalDate {
  return shiftDate(today, 1 - SUMMARY_DATE_COUNT);
}

function measureGap(start: Timestamp, end: Timestamp, countsByDate: EventCountsByDate): PoopGap {
  const dates = listDatesEndingOn(end.localDate, countDaysBetween(start.localDate, end.localDate));
  return {
    start,
    end,
    hourCount: Math.max(0, differenceInHours(end.at, start.at)),
    hasUnloggedDates: dates.some((date) => !(date in countsByDate)),
  };
}

function findLongestGap(poops: PottyEvent[], countsByDate: EventCountsByDate): PoopGap | null {
  const gaps = poops.flatMap((poop, index) => {
    const nextPoop = poops[index + 1];
    return nextPoop ? [measureGap(poop, nextPoop, countsByDate)] : [];
  });
  return gaps.sort((first, second) => second.hourCount - first.hourCount)[0] ?? null;
}

export function summarizeHealth(records: HealthRecords, now: Timestamp): HealthSummary {
  const { countsByDate, previousPoop } = records;
  const startDate = getSummaryStartDate(now.localDate);
  const nights = classifyNights(records.events);
  const events = records.events.filter((event) => event.localDate >= startDate);
  const poops = events.filter((event) => POOP_TYPES.includes(event.type));
  const lastPoop = poops.at(-1) ?? previousPoop;
  if (
    previousPoop &&
    countDaysBetween(previousPoop.localDate, startDate) <= MAX_GAP_LOOKBACK_DAYS
  ) {
    poops.unshift(previousPoop);
  }
  return {
    startDate,
    endDate: now.localDate,
    dates: listDatesEndingOn(now.localDate, SUMMARY_DATE_COUNT).map((date) => ({
      date,
      counts: countsByDate[date],
      night: nights.get(date),
    })),
    sinceLastPoop: lastPoop ? measureGap(lastPoop, now, countsByDate) : null,
    longestGap: findLongestGap(poops, countsByDate),
    eventsWithNotes: events.filter((event) => event.note !== ''),
  };
}
