import type { ScriptId } from '@/lib/content';
import { POOP_TYPES } from '@/lib/events';
import type { EventCountsByDate } from '@/lib/tallies';
import { getWeekStartDate } from '@/lib/weekly';
import type {
  Child,
  CoachMessage,
  EarnedBadge,
  LocalDate,
  Pause,
  PottyEvent,
  ProgramDay,
  RoutineMoment,
  Settings,
} from '@/types';

import type { Connection } from './connection';
import { listEarnedBadges } from './tables/badges';
import { getChild } from './tables/child';
import { listCoachMessages } from './tables/coachMessages';
import { countEventsByDate, countLoggedDates, findLastEvent } from './tables/events';
import { listFavoriteIds } from './tables/favorites';
import { getPause } from './tables/pause';
import { listProgramDays } from './tables/programDays';
import { listMoments } from './tables/routineMoments';
import { DEFAULT_SETTINGS, getSettings } from './tables/settings';
import { countStars, type StarCounts } from './tables/starEntries';

interface Activity {
  /** Today and the six dates before it. */
  countsByDate: EventCountsByDate;
  lastPoop: PottyEvent | null;
  dateCountWithoutPoop: number;
}

/** What the app keeps in memory. Its size does not depend on the number of events. */
export interface Records {
  child: Child | null;
  settings: Settings;
  programDays: ProgramDay[];
  pause: Pause | null;
  activity: Activity;
  stars: StarCounts;
  badges: EarnedBadge[];
  moments: RoutineMoment[];
  favoriteIds: ScriptId[];
  coachMessages: CoachMessage[];
}

export type RecordKey = keyof Records;

export const EMPTY_RECORDS: Records = {
  child: null,
  settings: DEFAULT_SETTINGS,
  programDays: [],
  pause: null,
  activity: { countsByDate: {}, lastPoop: null, dateCountWithoutPoop: 0 },
  stars: { total: 0, today: 0 },
  badges: [],
  moments: [],
  favoriteIds: [],
  coachMessages: [],
};

export const ALL_RECORD_KEYS = Object.keys(EMPTY_RECORDS) as RecordKey[];

async function loadActivity(connection: Connection, today: LocalDate): Promise<Activity> {
  const lastPoop = await findLastEvent(connection, POOP_TYPES);
  return {
    countsByDate: await countEventsByDate(connection, getWeekStartDate(today), today),
    lastPoop,
    dateCountWithoutPoop: await countLoggedDates(connection, lastPoop?.localDate ?? null, today),
  };
}

const RECORD_LOADERS: {
  [Key in RecordKey]: (connection: Connection, today: LocalDate) => Promise<Records[Key]>;
} = {
  child: getChild,
  settings: getSettings,
  programDays: listProgramDays,
  pause: getPause,
  activity: loadActivity,
  stars: countStars,
  badges: listEarnedBadges,
  moments: listMoments,
  favoriteIds: listFavoriteIds,
  coachMessages: listCoachMessages,
};

export async function loadRecords(
  connection: Connection,
  keys: readonly RecordKey[],
  today: LocalDate,
): Promise<Partial<Records>> {
  const entries: [RecordKey, unknown][] = [];
  for (const key of keys) entries.push([key, await RECORD_LOADERS[key](connection, today)]);
  return Object.fromEntries(entries);
}
