import type { EventType, LocalDate } from '@/types';

import { ACCIDENT_TYPES, SUCCESS_TYPES } from './events';

export type EventCounts = Partial<Record<EventType, number>>;
/** A date with no events has no entry. */
export type EventCountsByDate = Record<LocalDate, EventCounts>;

export interface Tally {
  successCount: number;
  accidentCount: number;
}

function sumCounts(counts: EventCounts, types: readonly EventType[]): number {
  return types.reduce((total, type) => total + (counts[type] ?? 0), 0);
}

export function calculateTally(counts: EventCounts = {}): Tally {
  return {
    successCount: sumCounts(counts, SUCCESS_TYPES),
    accidentCount: sumCounts(counts, ACCIDENT_TYPES),
  };
}

export function poolTallies(countsByDate: EventCountsByDate): Tally {
  const tallies = Object.values(countsByDate).map(calculateTally);
  return {
    successCount: tallies.reduce((total, tally) => total + tally.successCount, 0),
    accidentCount: tallies.reduce((total, tally) => total + tally.accidentCount, 0),
  };
}

/** Returns the unrounded rate from 0 to 1, or null when the denominator is 0. */
export function calculateSuccessRate({ successCount, accidentCount }: Tally): number | null {
  const denominator = successCount + accidentCount;
  return denominator === 0 ? null : successCount / denominator;
}
