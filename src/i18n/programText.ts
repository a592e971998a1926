import type { ProgramDay } from '@/types';

import type { Localizer } from './localizer';

export function formatDayStatus({ t, formatDate }: Localizer, day: ProgramDay): string {
  const parts = [
    t(`program.statuses.${day.status}`),
    day.completedDate && formatDate(day.completedDate, 'short'),
    day.status === 'done' &&
      day.repeatCount > 0 &&
      t('program.repeatCount', { count: day.repeatCount }),
  ];
  return parts.filter(Boolean).join(' · ');
}
