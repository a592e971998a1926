import type { ChildProfile, LocalDate } from '@/types';

import { exceedsLength } from './text';

export const AGES_IN_YEARS = [2, 3, 4, 5] as const;
export const MAX_NAME_LENGTH = 30;

export function createDefaultProfile(today: LocalDate): ChildProfile {
  return { name: '', ageYears: 2, startDate: today, nightTraining: false };
}

export function isValidProfile(profile: ChildProfile): boolean {
  return !exceedsLength(profile.name, MAX_NAME_LENGTH);
}

/** Returns the first letter of `name` with its accents, or undefined when it has no letter. */
export function findInitial(name: string): string | undefined {
  return /\p{L}\p{M}*/u.exec(name)?.[0].toUpperCase();
}
