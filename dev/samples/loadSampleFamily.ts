import type { Connection } from '@/db/connection';
import { insertEventWithRewards } from '@/db/operations/events';
import { deleteAllRows, upsertChildProfile } from '@/db/operations/family';
import { completeActiveDay } from '@/db/operations/program';
import { ALL_RECORD_KEYS } from '@/db/records';
import { insertFavorite } from '@/db/tables/favorites';
import { listMoments, updateMoment } from '@/db/tables/routineMoments';
import { getSettings, updateSettings } from '@/db/tables/settings';
import { shiftDate } from '@/lib/localDate';
import { toInstant } from '@/lib/wallClock';
import type { Clock } from '@/services/clock';
import type { Stores } from '@/stores/createStores';
import type { LocalDate, LocalTime, MomentPreset, Timestamp } from '@/types';

import type { SampleEvent, SampleFamily } from './families';

const ENABLED_PRESETS: readonly MomentPreset[] = ['wake', 'lunch', 'bath'];

async function insertDay(
  connection: Connection,
  clock: Clock,
  localDate: LocalDate,
  events: SampleEvent[],
): Promise<void> {
  const now = clock.getNow();
  function getTimestamp(localTime: LocalTime): Timestamp {
    return { localDate, localTime, at: toInstant({ localDate, localTime }, clock.getTimeZone()) };
  }

  for (const [localTime, type, note = ''] of events) {
    const timestamp = getTimestamp(localTime);
    if (timestamp.at > now.at) break;
    const place = localTime.startsWith('09') ? 'out' : 'home';
    await insertEventWithRewards(connection, { ...timestamp, type, place, note }, timestamp.at);
  }
  if (events.length > 0 && localDate < now.localDate)
    await completeActiveDay(connection, getTimestamp('20:00'));
}

async function insertPreferences(connection: Connection, addedAt: number): Promise<void> {
  for (const { id, preset } of await listMoments(connection)) {
    await updateMoment(connection, id, { enabled: ENABLED_PRESETS.includes(preset) });
  }
  await insertFavorite(connection, 'refusing_to_sit', addedAt);
  await insertFavorite(connection, 'accidents', addedAt);
}

/** Replaces all data with `family`, keeping the language and the appearance. */
export async function loadSampleFamily(
  stores: Stores,
  clock: Clock,
  family: SampleFamily,
): Promise<void> {
  const { childName: name, nightTraining, eventsByDay } = family;
  const now = clock.getNow();
  const startDate = shiftDate(now.localDate, 1 - eventsByDay.length);

  stores.coach.abortRequest();
  await stores.database.write(async (connection) => {
    const { language, appearance } = await getSettings(connection);
    await deleteAllRows(connection);
    await upsertChildProfile(connection, { name, ageYears: 3, startDate, nightTraining }, now.at);
    await updateSettings(connection, { language, appearance, onboarded: true });
    for (const [index, events] of eventsByDay.entries()) {
      await insertDay(connection, clock, shiftDate(startDate, index), events);
    }
    if (eventsByDay.length > 1) await insertPreferences(connection, now.at);
  });
  await stores.records.reload(ALL_RECORD_KEYS);
  await stores.reminders.syncReminders();
}
