import { POOP_TYPES } from '@/lib/events';
import { getSummaryStartDate, type HealthRecords } from '@/lib/healthSummary';
import { shiftDate } from '@/lib/localDate';
import { poolTallies, type Tally } from '@/lib/tallies';
import { getWeekStartDate } from '@/lib/weekly';
import type { LocalDate, PottyEvent } from '@/types';

import type { Connection } from './connection';
import { countEventsByDate, findLastEvent, listEventsInRange } from './tables/events';
import { listProgramDays } from './tables/programDays';

export interface ProgramTotals extends Tally {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Includes the date before `startDate`, because its evening belongs to the first night. */
function listEventsWithFirstNight(
  connection: Connection,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<PottyEvent[]> {
  return listEventsInRange(connection, shiftDate(startDate, -1), endDate);
}

export function loadWeekEvents(connection: Connection, today: LocalDate): Promise<PottyEvent[]> {
  return listEventsWithFirstNight(connection, getWeekStartDate(today), today);
}

export async function loadHealthRecords(
  connection: Connection,
  today: LocalDate,
): Promise<HealthRecords> {
  const startDate = getSummaryStartDate(today);
  const previousPoop = await findLastEvent(connection, POOP_TYPES, startDate);
  return {
    events: await listEventsWithFirstNight(connection, startDate, today),
    countsByDate: await countEventsByDate(connection, previousPoop?.localDate ?? startDate, today),
    previousPoop,
  };
}

/** Totals the events from Day 1 to the date on which Day 14 was done, or to `today` before then. */
export async function loadProgramTotals(
  connection: Connection,
  today: LocalDate,
): Promise<ProgramTotals> {
  const days = await listProgramDays(connection);
  const startDate = days[0]?.unlockedDate ?? today;
  const endDate = days.at(-1)?.completedDate ?? today;
  const countsByDate = await countEventsByDate(connection, startDate, endDate);
  return { startDate, endDate, ...poolTallies(countsByDate) };
}
