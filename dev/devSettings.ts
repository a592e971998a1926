import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { PermissionStatus } from '@/services/reminders';

import type { FakeCoachMode } from './fakeCoachClient';

export interface DevSettings {
  clockOffsetMs: number;
  coachMode: FakeCoachMode;
  isOffline: boolean;
  /** Browser only. Null until the prompt is answered. */
  notificationPermission: PermissionStatus | null;
}

/** What the dev panel controls. It survives a reload. */
export const devSettings = createStore(
  persist<DevSettings>(
    () => ({
      clockOffsetMs: 0,
      coachMode: 'reply',
      isOffline: false,
      notificationPermission: null,
    }),
    { name: 'devSettings', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
