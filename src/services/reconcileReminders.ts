import { wasDueInLastHour } from '@/lib/moments';
import type { LocalTime } from '@/types';

import type { Reminder, Reminders, ScheduledReminder } from './reminders';

interface ReconcileResult {
  /** By moment id. A moment whose reminder failed has no entry. */
  notificationIds: Map<string, string>;
  errors: unknown[];
}

function hasSameContent(first: Reminder, second: Reminder): boolean {
  return first.time === second.time && first.title === second.title && first.body === second.body;
}

/**
 * Reschedules even an unchanged reminder, because Android keeps an alarm's old instant after a
 * time-zone change. The exception is one due in the last hour: its inexact alarm may be pending.
 */
async function reconcileReminder(
  reminders: Reminders,
  expected: Reminder,
  existing: readonly ScheduledReminder[],
  currentTime: LocalTime,
): Promise<string> {
  const kept = wasDueInLastHour(expected.time, currentTime)
    ? existing.find((reminder) => hasSameContent(reminder, expected))
    : undefined;
  for (const reminder of existing) {
    if (reminder !== kept) await reminders.cancel(reminder.id);
  }
  return kept?.id ?? reminders.schedule(expected);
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
  for (const { id, momentId } of scheduledReminders) {
    if (!expectedReminders.some((expected) => expected.momentId === momentId))
      await reminders.cancel(id);
  }

  const notificationIds = new Map<string, string>();
  const errors: unknown[] = [];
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
