import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { PermissionStatus } from '@/services/reminders';

import type { FakeCoachMode } from './fakeCoachClient';
import type { Fault } from './faults';

export interface DevSettings {
  clockOffsetMs: number;
  coachMode: FakeCoachMode;
  /** Read at launch. False simulates a build without a coach server. */
  hasCoach: boolean;
  /** Read at launch. Selects the real client, and overrides EXPO_PUBLIC_COACH_URL. */
  coachUrl: string | null;
  isOffline: boolean;
  fault: Fault;
  /** Browser only, read at launch. The system's text size. */
  fontScale: number;
  /** Browser only, read at launch. True simulates Android 14, where exact alarms need a setting. */
  hasExactAlarmSetting: boolean;
  /** Browser only. Null until the prompt is answered. */
  notificationPermission: PermissionStatus | null;
}

/** What the dev panel and the browser tests control. It persists across a reload. */
export const devSettings = createStore(
  persist<DevSettings>(
    () => ({
      clockOffsetMs: 0,
      coachMode: 'reply',
      hasCoach: true,
      coachUrl: null,
      isOffline: false,
      fault: 'none',
      fontScale: 1,
      hasExactAlarmSetting: false,
      notificationPermission: null,
    }),
    { name: 'devSettings', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
