import {
  deleteEventWithRewards,
  insertEventWithRewards,
  updateEventWithRewards,
} from '@/db/operations/events';
import type { RecordKey } from '@/db/records';
import type { EventValues } from '@/db/tables/events';
import { validateEventTime, type EventTimeError } from '@/lib/events';
import { isSameWallClock, toEditedInstant, toInstant } from '@/lib/wallClock';
import type { Clock } from '@/services/clock';
import type { EventInput, EventType, PottyEvent } from '@/types';

import type { RecordStore, WriteResult } from './recordStore';

const CHANGED_KEYS: readonly RecordKey[] = ['activity', 'stars', 'badges'];

export type EventSaveResult = WriteResult<PottyEvent> & { timeError?: EventTimeError };

export interface EventActions {
  logEvent: (type: EventType) => Promise<WriteResult<PottyEvent>>;
  addPastEvent: (input: EventInput) => Promise<EventSaveResult>;
  editEvent: (event: PottyEvent, changes: Partial<EventInput>) => Promise<EventSaveResult>;
  deleteEvent: (id: string) => Promise<WriteResult>;
}

export function createEventActions(records: RecordStore, clock: Clock): EventActions {
  function addEvent(values: EventValues): Promise<WriteResult<PottyEvent>> {
    return records.write(CHANGED_KEYS, (connection, now) =>
      insertEventWithRewards(connection, values, now.at),
    );
  }

  return {
    logEvent: (type) => addEvent({ ...clock.getNow(), type, place: 'home', note: '' }),
    async addPastEvent(input) {
      const values = { ...input, at: toInstant(input, clock.getTimeZone()) };
      const timeError = validateEventTime(values, clock.getNow());
      return timeError ? { ok: false, timeError } : addEvent(values);
    },
    async editEvent(event, changes) {
      const input = { ...event, ...changes };
      const values = { ...input, at: toEditedInstant(event, input, clock.getTimeZone()) };
      const timeError = isSameWallClock(event, input)
        ? null
        : validateEventTime(values, clock.getNow());
      if (timeError) return { ok: false, timeError };
      return records.write(CHANGED_KEYS, (connection) =>
        updateEventWithRewards(connection, event.id, values),
      );
    },
    deleteEvent: (id) =>
      records.write(CHANGED_KEYS, (connection) => deleteEventWithRewards(connection, id)),
  };
}
