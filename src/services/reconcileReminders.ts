import { wasDueInLastHour } from '@/lib/moments';
import type { LocalTime } from '@/types';

import type { Reminder, Reminders, ScheduledReminder } from './reminders';

interface ReconcileResult {
  /** By moment id. A moment whose reminder failed has no entry. */
  notificationIds: Map<string, string>;
  errors: unknown[];
}

function hasSameContent(first: Reminder, second: Reminder): boolean {
  return (
    first.time === second.time &&
    first.timeZone === second.timeZone &&
    first.title === second.title &&
    first.body === second.body
  );
}

/**
 * Reschedules even an unchanged reminder, because Android still lists an alarm that the system has
 * canceled. The exception is one due in the last hour: its inexact alarm may be pending.
 */
async function reconcileReminder(
  reminders: Reminders,
  expected: Reminder,
  existing: readonly ScheduledReminder[],
  currentTime: LocalTime,
): Promise<string> {
  const unchanged = existing.find((reminder) => hasSameContent(reminder, expected));
  for (const reminder of existing) {
    if (reminder !== unchanged) await reminders.cancel(reminder.id);
  }
  if (unchanged && wasDueInLastHour(expected.time, currentTime)) return unchanged.id;

  // Scheduling first leaves `unchanged` active if `schedule` rejects.
  const id = await reminders.schedule(expected);
  if (unchanged && unchanged.id !== id) await reminders.cancel(unchanged.id);
  return id;
}

/**
 * Leaves exactly one notification for each of `expectedReminders`, and no others.
 * A reminder that fails does not stop the remaining ones.
 */
export async function reconcileReminders(
  reminders: Reminders,
  expectedReminders: readonly Reminder[],
  currentTime: LocalTime,
): Promise<ReconcileResult> {
  const scheduledReminders = await reminders.listScheduled();
  const errors: unknown[] = [];
  for (const { id, momentId } of scheduledReminders) {
    if (expectedReminders.some((expected) => expected.momentId === momentId)) continue;
    await reminders.cancel(id).catch((error: unknown) => errors.push(error));
  }

  const notificationIds = new Map<string, string>();
  for (const expected of expectedReminders) {
    const existing = scheduledReminders.filter(({ momentId }) => momentId === expected.momentId);
    try {
      const id = await reconcileReminder(reminders, expected, existing, currentTime);
      notificationIds.set(expected.momentId, id);
    } catch (error) {
      errors.push(error);
    }
  }
  return { notificationIds, errors };
}
