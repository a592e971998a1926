import * as Notifications from 'expo-notifications';

import type { PermissionStatus, Reminder, Reminders, ScheduledReminder } from './reminders';

const CHANNEL_ID = 'routine-moments';

/** Stored with each notification, because iOS and Android report triggers in different shapes. */
type ReminderData = Pick<Reminder, 'momentId' | 'time' | 'timeZone'>;

async function setChannelName(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    showBadge: false,
  });
}

async function getPermission(): Promise<PermissionStatus> {
  // On Android, `granted` ignores the app's notification switch, and `status` ignores the channel's.
  const { status } = await Notifications.getPermissionsAsync();
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  const isAppEnabled = status === Notifications.PermissionStatus.GRANTED;
  const isChannelEnabled = channel?.importance !== Notifications.AndroidImportance.NONE;
  return isAppEnabled && isChannelEnabled ? 'granted' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android 13 reports `denied` before the first prompt, so the request is unconditional.
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

function schedule({ momentId, time, timeZone, title, body }: Reminder): Promise<string> {
  const [hour, minute] = time.split(':');
  const data: ReminderData = { momentId, time, timeZone };
  return Notifications.scheduleNotificationAsync({
    // A request replaces the earlier one with the same identifier.
    identifier: `moment-${momentId}`,
    content: { title, body, data, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: Number(hour),
      minute: Number(minute),
      channelId: CHANNEL_ID,
    },
  });
}

async function cancelAll(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

async function listScheduled(): Promise<ScheduledReminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    ...(content.data as ReminderData),
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
  }));
}

function subscribeToTap(listener: () => void): () => void {
  // Native code stores each response and then emits it. Consuming the stored response covers the
  // tap that launched the app, and ignores the event of a response that was already consumed.
  function consumeResponse(): void {
    if (!Notifications.getLastNotificationResponse()) return;
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  consumeResponse();
  return () => subscription.remove();
}

export function createExpoReminders(): Reminders {
  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    setChannelName,
    getPermission,
    requestPermission,
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll,
    listScheduled,
    subscribeToTap,
  };
}
