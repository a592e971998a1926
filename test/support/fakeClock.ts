import { toInstant, toTimestamp } from '@/lib/wallClock';

import { createEmitter } from './emitter';

/** `wallClock` is written as `yyyy-MM-dd HH:mm`. */
export function createFakeClock(wallClock: string, initialTimeZone: string) {
  const emitter = createEmitter();
  let timeZone = initialTimeZone;
  let at = parseWallClock(wallClock);

  function parseWallClock(text: string) {
    const [localDate, localTime] = text.split(' ');
    return toInstant({ localDate, localTime }, timeZone);
  }

  function setInstant(instant: number) {
    at = instant;
    emitter.emit();
  }

  return {
    getNow: () => toTimestamp(at, timeZone),
    getTimeZone: () => timeZone,
    subscribe: emitter.subscribe,
    setInstant,
    setWallClock: (text: string) => setInstant(parseWallClock(text)),
    /** Changes the time without a tick, as happens while the app is in the background. */
    setWallClockSilently(text: string) {
      at = parseWallClock(text);
    },
    setTimeZone(nextTimeZone: string) {
      timeZone = nextTimeZone;
      emitter.emit();
    },
  };
}
