import type { TFunction } from 'i18next';

import { redactChildName, restoreChildName } from '@/lib/childNameRedaction';
import type { RoutineMoment } from '@/types';

export function formatMomentLabel(t: TFunction, moment: RoutineMoment): string {
  return moment.preset === 'custom' ? moment.label : t(`moments.presets.${moment.preset}`);
}

/** A notification shows on the lock screen, so `childName` is removed from a custom label. */
export function formatReminderBody(t: TFunction, moment: RoutineMoment, childName: string): string {
  const label = restoreChildName(redactChildName(moment.label, childName), t('common.yourChild'));
  return t('reminders.body', { moment: formatMomentLabel(t, { ...moment, label }) });
}
