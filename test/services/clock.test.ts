import { getCalendars } from 'expo-localization';

import { systemClock } from '@/services/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

describe('systemClock', () => {
  const NOW = Date.parse('2027-01-11T02:00:45Z');

  beforeEach(() => jest.useFakeTimers({ now: NOW }));
  afterEach(() => jest.useRealTimers());

  test('getNow returns the instant with its local date and time', () => {
    getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles' }]);

    expect(systemClock.getNow()).toEqual({ at: NOW, localDate: '2027-01-10', localTime: '18:00' });
  });

  test('getNow reads the time zone on each call', () => {
    getCalendars.mockReturnValue([{ timeZone: 'America/Chicago' }]);
    systemClock.getNow();

    getCalendars.mockReturnValue([{ timeZone: 'Europe/Madrid' }]);

    expect(systemClock.getNow()).toEqual({ at: NOW, localDate: '2027-01-11', localTime: '03:00' });
  });

  test('getTimeZone returns UTC when the system reports no zone', () => {
    getCalendars.mockReturnValue([{ timeZone: null }]);

    expect(systemClock.getTimeZone()).toBe('UTC');
  });

  test('subscribe calls the listener at the start of each minute', () => {
    const tickTimes = [];
    systemClock.subscribe(() => tickTimes.push(new Date().toISOString()));

    jest.advanceTimersByTime(90_000);

    expect(tickTimes).toEqual(['2027-01-11T02:01:00.000Z', '2027-01-11T02:02:00.000Z']);
  });

  test('unsubscribing during a tick stops the ticks', () => {
    const listener = jest.fn(() => unsubscribe());
    const unsubscribe = systemClock.subscribe(listener);

    jest.advanceTimersByTime(300_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
