import {
  EMPTY_CELL,
  type DocumentSection,
  type ShareableDocument,
  type TableRow,
} from '@/lib/document/model';
import type { DateSummary, HealthSummary, PoopGap } from '@/lib/healthSummary';
import type { PottyEvent, WallClock } from '@/types';

import type { Localizer } from './localizer';

const HOURS_PER_DAY = 24;
export const COLUMN_TYPES = [
  'pee',
  'poop',
  'diaper_poop',
  'accident_pee',
  'accident_poop',
] as const;

function formatWallClock({ formatDate, formatTime }: Localizer, wallClock: WallClock): string {
  return `${formatDate(wallClock.localDate, 'short')}, ${formatTime(wallClock.localTime)}`;
}

function formatDuration({ t }: Localizer, hourCount: number): string {
  if (hourCount === 0) return t('duration.underAnHour');
  const days = t('duration.days', { count: Math.floor(hourCount / HOURS_PER_DAY) });
  const hours = t('duration.hours', { count: hourCount % HOURS_PER_DAY });
  if (hourCount < HOURS_PER_DAY) return hours;
  return hourCount % HOURS_PER_DAY === 0 ? days : t('duration.daysAndHours', { days, hours });
}

function formatGap(
  localizer: Localizer,
  key: 'sinceLastPoop' | 'longestGap',
  gap: PoopGap,
): string {
  const { t } = localizer;
  const text = t(`healthSummary.${key}`, {
    duration: formatDuration(localizer, gap.hourCount),
    start: formatWallClock(localizer, gap.start),
    end: formatWallClock(localizer, gap.end),
  });
  return gap.hasUnloggedDates ? `${text} ${t('healthSummary.includesUnloggedDates')}` : text;
}

function listPoopLines(
  localizer: Localizer,
  { sinceLastPoop, longestGap }: HealthSummary,
): string[] {
  const { t } = localizer;
  if (!sinceLastPoop) return [t('healthSummary.noPoop')];
  return [
    formatGap(localizer, 'sinceLastPoop', sinceLastPoop),
    longestGap ? formatGap(localizer, 'longestGap', longestGap) : t('healthSummary.noGap'),
  ];
}

function buildDateRow(
  { t, formatDate }: Localizer,
  { date, counts, night }: DateSummary,
): TableRow {
  const label = formatDate(date, 'medium');
  const nightCell = night ? t(`healthSummary.nights.${night}`) : EMPTY_CELL;
  if (counts)
    return { label, cells: [...COLUMN_TYPES.map((type) => String(counts[type] ?? 0)), nightCell] };
  // A date without events has a night only through a wet event on the evening before.
  return { label, text: t(night ? 'healthSummary.onlyWetNight' : 'common.nothingLogged') };
}

function formatNote(localizer: Localizer, event: PottyEvent): string {
  return [
    formatWallClock(localizer, event),
    localizer.t(`eventTypes.${event.type}`),
    event.note,
  ].join(' · ');
}

export function buildHealthSummaryDocument(
  localizer: Localizer,
  summary: HealthSummary,
  options: { childName: string; ageYears: number; includesNotes: boolean },
): ShareableDocument {
  const { t, language, formatDate } = localizer;
  const sections: DocumentSection[] = [
    {
      kind: 'list',
      tone: 'poop',
      title: t('healthSummary.poops'),
      items: listPoopLines(localizer, summary),
    },
    {
      kind: 'table',
      tone: 'primary',
      title: t('healthSummary.byDate'),
      columns: ([...COLUMN_TYPES, 'night'] as const).map((column) =>
        t(`healthSummary.columns.${column}`),
      ),
      rows: summary.dates.map((date) => buildDateRow(localizer, date)),
    },
  ];
  if (options.includesNotes && summary.eventsWithNotes.length > 0) {
    const items = summary.eventsWithNotes.map((event) => formatNote(localizer, event));
    sections.push({ kind: 'list', tone: 'night', title: t('healthSummary.notes'), items });
  }
  const dateRange = `${formatDate(summary.startDate, 'withYear')} – ${formatDate(summary.endDate, 'withYear')}`;
  return {
    language,
    title: options.childName
      ? t('healthSummary.documentTitleNamed', { name: options.childName })
      : t('healthSummary.documentTitle'),
    subtitle: `${t('child.age', { count: options.ageYears })} · ${dateRange}`,
    sections,
    footer: t('healthSummary.documentFooter'),
  };
}
