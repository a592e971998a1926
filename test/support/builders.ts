import { buildBriefDocument } from '@/i18n/briefDocument';
import { createLocalizer } from '@/i18n/localizer';
import { listDatesEndingOn } from '@/lib/localDate';
import type { EventType } from '@/types';

/** `wallClock` is written as `yyyy-MM-dd HH:mm`, in UTC. */
export function buildTimestamp(wallClock: string) {
  const [localDate, localTime] = wallClock.split(' ');
  return { at: Date.parse(`${localDate}T${localTime}Z`), localDate, localTime };
}

export function buildEventInput(type: EventType, wallClock: string, overrides = {}) {
  const { localDate, localTime } = buildTimestamp(wallClock);
  return { type, localDate, localTime, place: 'home', note: '', ...overrides };
}

export function buildEvent(type: EventType, wallClock: string) {
  const { at } = buildTimestamp(wallClock);
  return { id: `${type} ${wallClock}`, at, createdAt: at, ...buildEventInput(type, wallClock) };
}

export function buildMoment(time: string, overrides = {}) {
  const defaults = { label: 'After nap', preset: 'custom', enabled: true, notificationId: null };
  return { id: time, time, ...defaults, ...overrides };
}

/** Assigns `dailyCounts` to the dates that end on `endDate`. Null is a date without events. */
export function buildCountsByDate(endDate: string, dailyCounts: (object | null)[]) {
  const entries = listDatesEndingOn(endDate, dailyCounts.length).map((date, index) => [
    date,
    dailyCounts[index],
  ]);
  return Object.fromEntries(entries.filter(([, counts]) => counts !== null));
}

/** Returns the localizer of a phone that is set to `languageTag`. */
export function buildLocalizer(languageTag = 'en-US', uses24HourClock = true) {
  return createLocalizer(null, {
    languageTags: [languageTag],
    regionCode: null,
    uses24HourClock,
    fontScale: 1,
  });
}

export function buildBrief(overrides = {}, localizer = buildLocalizer()) {
  const defaults = { childName: 'Mia', favoriteIds: [], moments: [], note: '' };
  return buildBriefDocument(localizer, { ...defaults, ...overrides });
}
