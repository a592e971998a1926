import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';
import type { ChildProfile, DeviceSettings } from '@/types';

import { recordAnnouncement } from './announcements';
import { createEmitter } from './emitter';
import { createFakeClock } from './fakeClock';
import { createFakeReminders } from './fakeReminders';
import { createTestDatabase } from './testDatabase';

interface TestPhoneOptions {
  now?: string;
  timeZone?: string;
  databasePath?: string;
  deviceSettings?: Partial<DeviceSettings>;
  services?: Partial<Services>;
}

/** The state of a phone that outlives the app's process, and the services that expose it. */
export function createTestPhone({
  now = '2027-01-10 15:00',
  timeZone = 'America/New_York',
  ...options
}: TestPhoneOptions = {}) {
  const database = createTestDatabase(options.databasePath);
  const clock = createFakeClock(now, timeZone);
  const reminders = createFakeReminders();
  const foreground = createEmitter();
  const connection = createEmitter<boolean>();
  const deviceSettings = {
    languageTags: ['en-US'],
    regionCode: 'US',
    uses24HourClock: false,
    fontScale: 1,
    ...options.deviceSettings,
  };
  let isOnline = true;

  const services = {
    openDatabase: jest.fn(async () => database.connection),
    reminders,
    clock,
    coachClient: { send: jest.fn(async () => ({ text: 'A calm reply.' })) },
    connectivity: { isOnline: async () => isOnline, subscribe: connection.subscribe },
    DateTimePicker: jest.fn(() => null),
    shareText: jest.fn(async () => undefined),
    printHtml: jest.fn(async () => undefined),
    getDeviceSettings: () => ({ ...deviceSettings }),
    subscribeToForeground: foreground.subscribe,
    getAccessibleTimeout: async (timeoutMs: number) => timeoutMs,
    announceText: recordAnnouncement,
    applyAppearance: jest.fn(),
    openNotificationSettings: jest.fn(async () => undefined),
    openExactAlarmSettings: null,
    ...options.services,
  };

  return {
    services,
    database,
    clock,
    reminders,
    /** Mutable. The app reads it again on foreground. */
    deviceSettings,
    emitForeground: foreground.emit,
    setOnline(value: boolean) {
      isOnline = value;
      connection.emit(value);
    },
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Launches the app's stores on `phone`, without any screen. */
export async function launchStores(phone: TestPhone) {
  const stores = createStores(phone.services);
  await stores.session.launchApp();
  return stores;
}

/** Completes setup on `phone`, and returns the stores for arranging more records. */
export async function setUpFamily(phone: TestPhone, profile: Partial<ChildProfile> = {}) {
  const stores = await launchStores(phone);
  await stores.actions.saveChildProfile({
    name: 'Mia',
    ageYears: 3,
    startDate: phone.clock.getNow().localDate,
    nightTraining: false,
    ...profile,
  });
  await stores.actions.saveSettings({ onboarded: true });
  return stores;
}
