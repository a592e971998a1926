import type { BadgeId } from '@/types';

import { PROGRAM_DAY_COUNT } from './program';

export const STARS_PER_SUCCESS = 1;
export const STARS_PER_DONE_DAY = 3;

export const BADGE_IDS: readonly BadgeId[] = [
  'first_pee',
  'first_poop',
  'three_successes',
  'first_dry_night',
  'five_days',
  'program_complete',
];

export const BADGE_TARGETS = {
  three_successes: 3,
  five_days: 5,
  program_complete: PROGRAM_DAY_COUNT,
} as const;

export interface BadgeProgress {
  current: number;
  target: number;
}

export function listProgramBadges(doneDayCount: number): BadgeId[] {
  return (['five_days', 'program_complete'] as const).filter(
    (id) => doneDayCount >= BADGE_TARGETS[id],
  );
}

/** Returns null for a badge that one event earns. */
export function getBadgeProgress(
  id: BadgeId,
  counts: { successCountToday: number; doneDayCount: number },
): BadgeProgress | null {
  switch (id) {
    case 'three_successes':
      return { current: counts.successCountToday, target: BADGE_TARGETS[id] };
    case 'five_days':
    case 'program_complete':
      return { current: counts.doneDayCount, target: BADGE_TARGETS[id] };
    default:
      return null;
  }
}
