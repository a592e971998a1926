import { SUCCESS_TYPES } from '@/lib/events';
import type { PottyEvent } from '@/types';

import type { Connection } from '../connection';
import {
  deleteEvent,
  findEvent,
  insertEvent,
  updateEvent,
  type EventValues,
} from '../tables/events';
import { deleteSuccessStar, insertSuccessStar } from '../tables/starEntries';
import { syncEventBadges } from './eventBadges';

export async function insertEventWithRewards(
  connection: Connection,
  values: EventValues,
  createdAt: number,
): Promise<PottyEvent> {
  const event = await insertEvent(connection, values, createdAt);
  if (SUCCESS_TYPES.includes(event.type)) await insertSuccessStar(connection, event);
  await syncEventBadges(connection, [event]);
  return event;
}

export async function updateEventWithRewards(
  connection: Connection,
  id: string,
  values: EventValues,
): Promise<PottyEvent> {
  const previousEvent = await findEvent(connection, id);
  const event = await updateEvent(connection, id, values);
  await deleteSuccessStar(connection, id);
  if (SUCCESS_TYPES.includes(event.type)) await insertSuccessStar(connection, event);
  await syncEventBadges(connection, previousEvent ? [previousEvent, event] : [event]);
  return event;
}

export async function deleteEventWithRewards(connection: Connection, id: string): Promise<void> {
  // The event's star is deleted by ON DELETE CASCADE.
  const event = await deleteEvent(connection, id);
  if (event) await syncEventBadges(connection, [event]);
}
