import type { LocalDate, PottyEvent } from '@/types';

export type TimelineRow =
  | { kind: 'date'; key: string; date: LocalDate }
  | { kind: 'event'; key: string; event: PottyEvent; isFirst: boolean; isLast: boolean };

/** Flattens `events`, which are ordered by date, into list rows with a heading for each date. */
export function buildTimelineRows(events: readonly PottyEvent[]): TimelineRow[] {
  return events.flatMap((event, index): TimelineRow[] => {
    const date = event.localDate;
    const isFirst = events[index - 1]?.localDate !== date;
    const isLast = events[index + 1]?.localDate !== date;
    const eventRow: TimelineRow = { kind: 'event', key: event.id, event, isFirst, isLast };
    return isFirst ? [{ kind: 'date', key: date, date }, eventRow] : [eventRow];
  });
}
