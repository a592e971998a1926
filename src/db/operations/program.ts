import { shiftDate } from '@/lib/localDate';
import {
  canCompleteDay,
  canRepeatDay,
  findActiveDay,
  repeatDay,
  selectDayVariant,
} from '@/lib/program';
import { listProgramBadges } from '@/lib/rewards';
import { getWeekStartDate } from '@/lib/weekly';
import type { DayVariant, LocalDate, ProgramDay, Timestamp } from '@/types';

import type { Connection } from '../connection';
import { insertBadge } from '../tables/badges';
import { countEventsByDate } from '../tables/events';
import { listProgramDays, upsertProgramDay } from '../tables/programDays';
import { insertDoneDayStars } from '../tables/starEntries';

async function unlockDay(connection: Connection, day: ProgramDay, today: LocalDate): Promise<void> {
  const countsByDate = await countEventsByDate(connection, getWeekStartDate(today), today);
  await upsertProgramDay(connection, {
    ...day,
    status: 'current',
    variant: selectDayVariant(countsByDate, today),
    unlockedDate: today,
    earliestCompletionDate: shiftDate(today, 1),
  });
}

/** Returns the index of the completed day, or null when no day can be completed at `now`. */
export async function completeActiveDay(
  connection: Connection,
  now: Timestamp,
): Promise<number | null> {
  const days = await listProgramDays(connection);
  const day = findActiveDay(days);
  if (!day || !canCompleteDay(day, now.localDate)) return null;

  await upsertProgramDay(connection, {
    ...day,
    status: 'done',
    completedAt: now.at,
    completedDate: now.localDate,
  });
  const nextDay = days.find(({ dayIndex }) => dayIndex === day.dayIndex + 1);
  if (nextDay) await unlockDay(connection, nextDay, now.localDate);

  await insertDoneDayStars(connection, now);
  for (const id of listProgramBadges(day.dayIndex)) await insertBadge(connection, id, now);
  return day.dayIndex;
}

export async function repeatActiveDay(connection: Connection, now: Timestamp): Promise<void> {
  const day = findActiveDay(await listProgramDays(connection));
  if (day && canRepeatDay(day, now.localDate)) {
    await upsertProgramDay(connection, repeatDay(day, now.localDate));
  }
}

export async function updateActiveDayVariant(
  connection: Connection,
  variant: DayVariant,
): Promise<void> {
  const day = findActiveDay(await listProgramDays(connection));
  if (day) await upsertProgramDay(connection, { ...day, variant });
}

/** Has no effect once Day 1 is done. */
export async function updateProgramStartDate(
  connection: Connection,
  startDate: LocalDate,
): Promise<void> {
  const day = findActiveDay(await listProgramDays(connection));
  if (day?.dayIndex === 1) {
    await upsertProgramDay(connection, {
      ...day,
      unlockedDate: startDate,
      earliestCompletionDate: startDate,
    });
  }
}
