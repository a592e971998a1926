import type { Settings } from '@/types';

import { detectRegression, type RegressionInput } from './regression';

const NO_POOP_MIN_DATE_COUNT = 3;

export interface Advisory {
  kind: 'noPoop' | 'regression';
  /** The settings change that hides this card. */
  dismissal: Partial<Settings>;
}

interface AdvisoryInput extends RegressionInput {
  /** Dates with events after the last poop and before `today`. */
  dateCountWithoutPoop: number;
  settings: Pick<Settings, 'noPoopDismissedDate' | 'regressionDismissedDate'>;
}

/** Selects the one advisory card that Today shows. `noPoop` has priority over `regression`. */
export function selectAdvisory(input: AdvisoryInput): Advisory | null {
  const { dateCountWithoutPoop, settings, today } = input;
  if (dateCountWithoutPoop >= NO_POOP_MIN_DATE_COUNT && settings.noPoopDismissedDate !== today) {
    return { kind: 'noPoop', dismissal: { noPoopDismissedDate: today } };
  }
  const triggerDate = detectRegression(input);
  if (triggerDate !== null && triggerDate > (settings.regressionDismissedDate ?? '')) {
    return { kind: 'regression', dismissal: { regressionDismissedDate: triggerDate } };
  }
  return null;
}
