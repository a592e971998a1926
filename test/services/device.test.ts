import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, Appearance, AppState, PixelRatio } from 'react-native';

import {
  announceText,
  applyAppearance,
  getAccessibleTimeout,
  getDeviceSettings,
  subscribeToForeground,
} from '@/services/device';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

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
