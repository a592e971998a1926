import { openDatabaseAsync } from 'expo-sqlite';

import { PlatformDateTimePicker } from '@/components/shared/PlatformDateTimePicker';
import { systemClock } from '@/services/clock';
import { createCoachClient } from '@/services/coachClient';
import { systemConnectivity } from '@/services/connectivity';
import {
  announceText,
  applyAppearance,
  getAccessibleTimeout,
  getDeviceSettings,
  subscribeToForeground,
} from '@/services/device';
import { createExpoReminders } from '@/services/expoReminders';
import type { Services } from '@/services/services';
import { printHtml, shareText } from '@/services/sharing';
import {
  needsExactAlarmSetting,
  openExactAlarmSettings,
  openNotificationSettings,
} from '@/services/systemSettings';

export function createPhoneServices(): Services {
  const coachUrl = process.env.EXPO_PUBLIC_COACH_URL;
  return {
    // Without useNewConnection, Android shares a native handle that any wrapper can close.
    openDatabase: () => openDatabaseAsync('pipit.db', { useNewConnection: true }),
    reminders: createExpoReminders(),
    coachClient: coachUrl ? createCoachClient(coachUrl) : null,
    clock: systemClock,
    connectivity: systemConnectivity,
    DateTimePicker: PlatformDateTimePicker,
    shareText,
    printHtml,
    getDeviceSettings,
    subscribeToForeground,
    getAccessibleTimeout,
    announceText,
    applyAppearance,
    openNotificationSettings,
    openExactAlarmSettings: needsExactAlarmSetting() ? openExactAlarmSettings : null,
  };
}
