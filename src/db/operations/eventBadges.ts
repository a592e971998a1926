import { NIGHT_TYPES, SUCCESS_TYPES } from '@/lib/events';
import { findFirstDryNight } from '@/lib/nights';
import { BADGE_TARGETS } from '@/lib/rewards';
import type { BadgeId, EventType, PottyEvent } from '@/types';

import type { Connection } from '../connection';
import { deleteBadge, listEarnedBadges, replaceBadge } from '../tables/badges';
import { findEventReachingDailyCount, findFirstEvent, listEventsOfTypes } from '../tables/events';

interface EventBadgeRule {
  id: BadgeId;
  types: readonly EventType[];
  findEarningEvent: (connection: Connection) => Promise<PottyEvent | null>;
}

const EVENT_BADGE_RULES: readonly EventBadgeRule[] = [
  {
    id: 'first_pee',
    types: ['pee'],
    findEarningEvent: (connection) => findFirstEvent(connection, 'pee'),
  },
  {
    id: 'first_poop',
    types: ['poop'],
    findEarningEvent: (connection) => findFirstEvent(connection, 'poop'),
  },
  {
    id: 'three_successes',
    types: SUCCESS_TYPES,
    findEarningEvent: (connection) =>
      findEventReachingDailyCount(connection, SUCCESS_TYPES, BADGE_TARGETS.three_successes),
  },
  {
    id: 'first_dry_night',
    types: NIGHT_TYPES,
    findEarningEvent: async (connection) =>
      findFirstDryNight(await listEventsOfTypes(connection, NIGHT_TYPES)),
  },
];

/**
 * Earns, re-dates or locks each badge that `changedEvents` can affect: one that depends on their
 * type and was not earned on an earlier date.
 */
export async function syncEventBadges(
  connection: Connection,
  changedEvents: readonly PottyEvent[],
): Promise<void> {
  const earnedBadges = await listEarnedBadges(connection);
  for (const { id, types, findEarningEvent } of EVENT_BADGE_RULES) {
    const badge = earnedBadges.find((earnedBadge) => earnedBadge.id === id);
    const isAffected = changedEvents.some(
      ({ type, localDate }) => types.includes(type) && (!badge || localDate <= badge.earnedDate),
    );
    if (!isAffected) continue;
    const event = await findEarningEvent(connection);
    await (event ? replaceBadge(connection, id, event) : deleteBadge(connection, id));
  }
}
