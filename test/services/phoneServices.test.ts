import '../support/nativePickers';

import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createPhoneServices } from '@/phoneServices';
import { openExactAlarmSettings } from '@/services/systemSettings';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@/services/expoReminders', () => ({ createExpoReminders: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

describe('coachClient', () => {
  beforeEach(() => {
    delete process.env.EXPO_PUBLIC_COACH_URL;
  });

  test('is null without EXPO_PUBLIC_COACH_URL', () => {
    expect(createPhoneServices().coachClient).toBeNull();
  });

  test('is null when EXPO_PUBLIC_COACH_URL is empty', () => {
    process.env.EXPO_PUBLIC_COACH_URL = '';

    expect(createPhoneServices().coachClient).toBeNull();
  });

  test('posts to /coach under EXPO_PUBLIC_COACH_URL', async () => {
    process.env.EXPO_PUBLIC_COACH_URL = 'https://coach.invalid/api';
    const fetchMock = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue({ ok: true, status: 200, json: async () => ({ text: 'A calm reply.' }) });
    const request = { message: 'Help', history: [], ageYears: 3, programDay: 1, language: 'en' };

    const reply = await createPhoneServices().coachClient.send(request);

    expect(reply).toEqual({ text: 'A calm reply.' });
    expect(fetchMock).toHaveBeenCalledWith(
      'https://coach.invalid/api/coach',
      expect.objectContaining({ method: 'POST' }),
    );
  });
});

test('openDatabase opens pipit.db on a connection of its own', async () => {
  await createPhoneServices().openDatabase();

  expect(openDatabaseAsync.mock.calls).toEqual([['pipit.db', { useNewConnection: true }]]);
});

test.each(
  Platform.OS === 'android'
    ? [
        { version: 33, isOffered: false },
        { version: 34, isOffered: true },
      ]
    : [{ version: '34.0', isOffered: false }],
)(
  'the exact-alarm setting on system version $version is offered: $isOffered',
  ({ version, isOffered }) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(createPhoneServices().openExactAlarmSettings).toBe(
      isOffered ? openExactAlarmSettings : null,
    );
  },
);
