import type { LocalTime } from '@/types';

/** A local notification that fires every day at `time`. */
export interface Reminder {
  momentId: string;
  time: LocalTime;
  /** The phone's zone when the reminder was scheduled. */
  timeZone: string;
  title: string;
  body: string;
}

export interface ScheduledReminder extends Reminder {
  id: string;
}

export type PermissionStatus = 'granted' | 'denied';

export interface Reminders {
  /** Creates or renames the Android channel. Call it before `requestPermission` and `schedule`. */
  setChannelName(name: string): Promise<void>;
  /** Never prompts. A permission that has not been requested yet is `denied`. */
  getPermission(): Promise<PermissionStatus>;
  /** Prompts when the system still allows it, and otherwise returns the current status. */
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the notification id, for `cancel`. */
  schedule(moment: Reminder): Promise<string>;
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
  listScheduled(): Promise<ScheduledReminder[]>;
  /**
   * Calls `listener` once for each tap, including the tap that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTap(listener: () => void): () => void;
}
