import type { TFunction } from 'i18next';

import { getDateTimeFormat } from '@/lib/dateTimeFormat';
import { countDaysBetween } from '@/lib/localDate';
import { calculateSuccessRate, type Tally } from '@/lib/tallies';
import { toUtcInstant } from '@/lib/wallClock';
import type { LocalDate, LocalTime } from '@/types';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formatters {
  formatDate: (date: LocalDate, style: keyof typeof DATE_STYLES) => string;
  /** Returns "Today", "Yesterday", "Tomorrow" or the date, with its year when that differs. */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
  formatTime: (time: LocalTime) => string;
  formatSuccessRate: (tally: Tally) => string;
  formatQuotation: (text: string) => string;
}

/** Wall clocks are formatted in UTC, so that the phone's current zone cannot shift them. */
export function createFormatters(
  t: TFunction,
  locale: string,
  uses24HourClock: boolean,
): Formatters {
  const formatDate: Formatters['formatDate'] = (localDate, style) =>
    getDateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }).format(
      toUtcInstant({ localDate, localTime: '00:00' }),
    );

  return {
    formatDate,
    formatRelativeDate(date, today) {
      const dayOffset = countDaysBetween(today, date);
      if (dayOffset === 0) return t('common.today');
      if (dayOffset === -1) return t('common.yesterday');
      if (dayOffset === 1) return t('common.tomorrow');
      return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear');
    },
    formatTime: (localTime) =>
      getDateTimeFormat(locale, {
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
        timeZone: 'UTC',
      }).format(toUtcInstant({ localDate: '1970-01-01', localTime })),
    formatSuccessRate(tally) {
      const rate = calculateSuccessRate(tally);
      return rate === null ? '—' : t('common.percent', { value: Math.round(rate * 100) });
    },
    formatQuotation: (text) => t('common.quotation', { text }),
  };
}
