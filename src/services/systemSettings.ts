import { Linking, Platform } from 'react-native';

const ANDROID_14_API_LEVEL = 34;

/** From Android 14, a new install's reminders can be an hour late until the parent allows alarms. */
export function needsExactAlarmSetting(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
}

export function openNotificationSettings(): Promise<void> {
  return Linking.openSettings();
}

export function openExactAlarmSettings(): Promise<void> {
  // sendIntent rejects on phones without this screen; the app's own settings page has the switch.
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  );
}
