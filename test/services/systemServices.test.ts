import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { printAsync } from 'expo-print';
import { AccessibilityInfo, Appearance, AppState, Linking, PixelRatio, Share } from 'react-native';

import { systemClock } from '@/services/clock';
import { systemConnectivity } from '@/services/connectivity';
import {
  announceText,
  applyAppearance,
  getAccessibleTimeout,
  getDeviceSettings,
  subscribeToForeground,
} from '@/services/device';
import { printHtml, shareText } from '@/services/sharing';
import { openExactAlarmSettings, openNotificationSettings } from '@/services/systemSettings';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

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

describe('device', () => {
  test('getDeviceSettings returns the languages in order, the region, the clock format and the font scale', () => {
    getLocales.mockReturnValue([
      { languageTag: 'nl-BE', regionCode: 'BE' },
      { languageTag: 'en-US', regionCode: 'US' },
    ]);
    getCalendars.mockReturnValue([{ uses24hourClock: true }]);
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.5);

    expect(getDeviceSettings()).toEqual({
      languageTags: ['nl-BE', 'en-US'],
      regionCode: 'BE',
      uses24HourClock: true,
      fontScale: 1.5,
    });
  });

  test('getDeviceSettings accepts an unknown region and clock format', () => {
    getLocales.mockReturnValue([{ languageTag: 'en', regionCode: null }]);
    getCalendars.mockReturnValue([{ uses24hourClock: null }]);

    expect(getDeviceSettings()).toMatchObject({ regionCode: null, uses24HourClock: false });
  });

  test('subscribeToForeground calls the listener only for the active state', () => {
    const listener = jest.fn();
    subscribeToForeground(listener);
    const [eventName, emitState] = AppState.addEventListener.mock.lastCall;

    for (const state of ['inactive', 'background', 'active']) emitState(state);

    expect(eventName).toBe('change');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('subscribeToForeground returns the function that removes the subscription', () => {
    const unsubscribe = subscribeToForeground(jest.fn());

    unsubscribe();

    expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
  });

  test.each([
    { hasScreenReader: false, systemMinimumMs: 0, expectedMs: 5000 },
    { hasScreenReader: true, systemMinimumMs: 0, expectedMs: 30_000 },
    { hasScreenReader: false, systemMinimumMs: 60_000, expectedMs: 60_000 },
  ])(
    'getAccessibleTimeout(5000) is $expectedMs with screen reader $hasScreenReader and a system minimum of $systemMinimumMs',
    async ({ hasScreenReader, systemMinimumMs, expectedMs }) => {
      AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(hasScreenReader);
      AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementation(async (timeoutMs) =>
        Math.max(timeoutMs, systemMinimumMs),
      );

      expect(await getAccessibleTimeout(5000)).toBe(expectedMs);
    },
  );

  test.each([
    ['light', 'light'],
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('applyAppearance maps %s to the color scheme %s', (appearance, expectedScheme) => {
    jest.spyOn(Appearance, 'setColorScheme').mockReturnValue(undefined);

    applyAppearance(appearance);

    expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });
});

describe('systemConnectivity', () => {
  test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: false, isInternetReachable: false }, false],
    [{}, true],
  ])('isOnline maps %j to %s', async (state, expected) => {
    getNetworkStateAsync.mockResolvedValue(state);

    expect(await systemConnectivity.isOnline()).toBe(expected);
  });

  test('subscribe reports each change', () => {
    const listener = jest.fn();
    systemConnectivity.subscribe(listener);
    const [emitState] = addNetworkStateListener.mock.lastCall;

    emitState({ isConnected: false });
    emitState({ isConnected: true });

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('subscribe returns the function that removes the subscription', () => {
    const unsubscribe = systemConnectivity.subscribe(jest.fn());

    unsubscribe();

    expect(addNetworkStateListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
  });
});

describe('sharing', () => {
  function createCodedError(code: string) {
    return Object.assign(new Error(code), { code });
  }

  test('shareText passes the text as the message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await shareText('A brief');

    expect(Share.share).toHaveBeenCalledWith({ message: 'A brief' });
  });

  test('shareText resolves when the share sheet is dismissed', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await expect(shareText('A brief')).resolves.toBeUndefined();
  });

  test('shareText rejects when the share sheet fails', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(createCodedError('E_UNABLE_TO_OPEN_DIALOG'));

    await expect(shareText('A brief')).rejects.toThrow('E_UNABLE_TO_OPEN_DIALOG');
  });

  test('printHtml passes the page to the print dialog', async () => {
    await printHtml('<p>A brief</p>');

    expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>A brief</p>' }));
  });

  test('printHtml resolves when the print dialog is cancelled', async () => {
    printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(printHtml('<p>A brief</p>')).resolves.toBeUndefined();
  });

  test('printHtml rejects on any other error', async () => {
    printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

    await expect(printHtml('<p>A brief</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

describe('systemSettings', () => {
  test('openNotificationSettings opens the app’s settings page', async () => {
    await openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('openExactAlarmSettings sends the exact-alarm intent', async () => {
    Linking.sendIntent.mockResolvedValueOnce(undefined);

    await openExactAlarmSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  test('openExactAlarmSettings opens the app’s settings page when the intent fails', async () => {
    Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));

    await openExactAlarmSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('announceText', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('queues the text behind what the screen reader is saying', () => {
    announceText('Pee logged');
    jest.runAllTimers();

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Pee logged',
      { queue: true },
    );
  });
});
