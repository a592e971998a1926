import type { PermissionStatus, Reminders, ScheduledReminder } from '@/services/reminders';
import type { LocalTime } from '@/types';

export interface FakeReminders extends Reminders {
  /** Sets the answer to the system prompt, which appears only once. The default is `granted`. */
  setPromptAnswer(status: PermissionStatus): void;
  /** Changes the permission as the system settings do. No prompt appears afterwards. */
  setSystemPermission(status: PermissionStatus): void;
  getPermissionRequestCount(): number;
  getChannelName(): string | null;
  /** Makes `schedule` reject with `error`, or succeed again when `error` is null. */
  setScheduleError(error: Error | null): void;
  /** Keeps every `schedule` call pending, with no effect, until `releaseSchedule`. */
  holdSchedule(): void;
  releaseSchedule(): void;
  getPendingScheduleCount(): number;
  /** With no subscriber, the tap goes to the next one, like the tap that launches the app. */
  emitTap(): void;
  /** Returns the notifications shown at `time`: none without permission. */
  listRemindersDueAt(time: LocalTime): ScheduledReminder[];
}

export function createFakeReminders(): FakeReminders {
  const scheduledById = new Map<string, ScheduledReminder>();
  const tapListeners = new Set<() => void>();
  const pendingResolvers: (() => void)[] = [];
  let permission: PermissionStatus | null = null;
  let promptAnswer: PermissionStatus = 'granted';
  let permissionRequestCount = 0;
  let channelName: string | null = null;
  let scheduleError: Error | null = null;
  let scheduleCount = 0;
  let isScheduleHeld = false;
  let hasPendingTap = false;

  return {
    async setChannelName(name) {
      channelName = name;
    },
    async getPermission() {
      return permission ?? 'denied';
    },
    async requestPermission() {
      permissionRequestCount += 1;
      permission ??= promptAnswer;
      return permission;
    },
    async schedule(moment) {
      if (isScheduleHeld) await new Promise<void>((resolve) => pendingResolvers.push(resolve));
      if (scheduleError) throw scheduleError;
      // Each call gets a new id, so that a missing `cancel` shows as a duplicate.
      scheduleCount += 1;
      const id = `notification-${scheduleCount}`;
      scheduledById.set(id, { ...moment, id });
      return id;
    },
    async cancel(id) {
      scheduledById.delete(id);
    },
    async cancelAll() {
      scheduledById.clear();
    },
    async listScheduled() {
      return [...scheduledById.values()];
    },
    subscribeToTap(listener) {
      tapListeners.add(listener);
      if (hasPendingTap) {
        hasPendingTap = false;
        listener();
      }
      return () => {
        tapListeners.delete(listener);
      };
    },

    setPromptAnswer(status) {
      promptAnswer = status;
    },
    setSystemPermission(status) {
      permission = status;
    },
    getPermissionRequestCount() {
      return permissionRequestCount;
    },
    getChannelName() {
      return channelName;
    },
    setScheduleError(error) {
      scheduleError = error;
    },
    holdSchedule() {
      isScheduleHeld = true;
    },
    releaseSchedule() {
      isScheduleHeld = false;
      pendingResolvers.splice(0).forEach((resolve) => resolve());
    },
    getPendingScheduleCount() {
      return pendingResolvers.length;
    },
    emitTap() {
      hasPendingTap = tapListeners.size === 0;
      tapListeners.forEach((listener) => listener());
    },
    listRemindersDueAt(time) {
      if (permission !== 'granted') return [];
      return [...scheduledById.values()].filter((reminder) => reminder.time === time);
    },
  };
}
