import type { Clock } from '@/services/clock';
import type { PermissionStatus, Reminders, ScheduledReminder } from '@/services/reminders';

import { devSettings } from '../devSettings';
import { systemUi } from './systemUi';

async function requestPermission(): Promise<PermissionStatus> {
  const notificationPermission =
    devSettings.getState().notificationPermission ??
    (await new Promise<PermissionStatus>((onAnswer) =>
      systemUi.setState({ dialog: { kind: 'permission', onAnswer } }),
    ));
  devSettings.setState({ notificationPermission });
  return notificationPermission;
}

/** Shows a reminder as a banner in the page when `clock` reaches or passes its time. */
export function createBrowserReminders(clock: Clock): Reminders {
  const scheduledReminders = new Map<string, ScheduledReminder>();
  const tapListeners = new Set<() => void>();
  let previous = clock.getNow();

  clock.subscribe(() => {
    const now = clock.getNow();
    // Past midnight, every time up to the current one has been reached.
    const afterTime = now.localTime < previous.localTime ? '' : previous.localTime;
    const dueReminder = [...scheduledReminders.values()].find(
      ({ time }) => time > afterTime && time <= now.localTime,
    );
    previous = now;
    if (!dueReminder) return;
    systemUi.setState({
      notification: { ...dueReminder, onTap: () => tapListeners.forEach((listener) => listener()) },
    });
  });

  return {
    setChannelName: async () => undefined,
    getPermission: async () => devSettings.getState().notificationPermission ?? 'denied',
    requestPermission,
    async schedule(reminder) {
      scheduledReminders.set(reminder.momentId, { ...reminder, id: reminder.momentId });
      return reminder.momentId;
    },
    async cancel(id) {
      scheduledReminders.delete(id);
    },
    async cancelAll() {
      scheduledReminders.clear();
      systemUi.setState({ notification: null });
    },
    listScheduled: async () => [...scheduledReminders.values()],
    subscribeToTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
