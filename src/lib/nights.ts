import type { LocalDate, PottyEvent } from '@/types';

import { shiftDate } from './localDate';

const EVENING_START_TIME = '18:00';

export type NightOutcome = 'dry' | 'wet';

/** Returns each logged night's outcome, keyed by the date on which the night ends. */
export function classifyNights(events: readonly PottyEvent[]): Map<LocalDate, NightOutcome> {
  const outcomes = new Map<LocalDate, NightOutcome>();
  for (const { type, localDate, localTime } of events) {
    if (type === 'night_wet') {
      outcomes.set(localTime >= EVENING_START_TIME ? shiftDate(localDate, 1) : localDate, 'wet');
    } else if (type === 'night_dry' && !outcomes.has(localDate)) {
      outcomes.set(localDate, 'dry');
    }
  }
  return outcomes;
}

/** `events` must be ordered oldest first. */
export function findFirstDryNight(events: readonly PottyEvent[]): PottyEvent | null {
  const outcomes = classifyNights(events);
  return (
    events.find((event) => event.type === 'night_dry' && outcomes.get(event.localDate) === 'dry') ??
    null
  );
}
