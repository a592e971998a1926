import { getCalendars } from 'expo-localization';

import { MINUTE_MS } from '@/lib/localTime';
import { toTimestamp } from '@/lib/wallClock';
import type { Timestamp } from '@/types';

export interface Clock {
  getNow(): Timestamp;
  getTimeZone(): string;
  /** Calls `listener` whenever the wall clock changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** Asks the system on each call, because Hermes keeps the old zone until a restart. */
function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

function subscribeToMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

export const systemClock: Clock = {
  getNow: () => toTimestamp(Date.now(), getTimeZone()),
  getTimeZone,
  subscribe: subscribeToMinute,
};
