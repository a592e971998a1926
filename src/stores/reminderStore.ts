import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { updateNotificationId } from '@/db/tables/routineMoments';
import { formatReminderBody } from '@/i18n/momentText';
import { listEnabledMoments } from '@/lib/moments';
import { isPaused } from '@/lib/program';
import { createSerialQueue } from '@/lib/serialQueue';
import { reconcileReminders } from '@/services/reconcileReminders';
import type { PermissionStatus, Reminder } from '@/services/reminders';
import type { Services } from '@/services/services';

import type { LocalizerStore } from './localizerStore';
import type { RecordStore, WriteResult } from './recordStore';

interface ReminderState {
  /** Null until the system has answered. */
  permission: PermissionStatus | null;
  hasSyncFailed: boolean;
}

interface SyncOptions {
  /** Prompts for the notification permission when it is missing. */
  requestsPermission?: boolean;
}

export interface ReminderStore {
  state: StoreApi<ReminderState>;
  /** Makes the phone's notifications match the records. Calls run one at a time. */
  syncReminders: () => Promise<void>;
  /** Synchronizes once `write` has succeeded, and returns its result. */
  syncAfterWrite: (write: Promise<WriteResult>, options?: SyncOptions) => Promise<WriteResult>;
  /** Waits for a running synchronization, then cancels and dismisses every notification. */
  cancelAllReminders: () => Promise<void>;
}

export function createReminderStore(
  { reminders, clock }: Services,
  database: Database,
  records: RecordStore,
  localizer: LocalizerStore,
): ReminderStore {
  const state = createStore<ReminderState>(() => ({ permission: null, hasSyncFailed: false }));
  const enqueue = createSerialQueue();

  async function updatePermission({ requestsPermission }: SyncOptions): Promise<void> {
    // The first enabled moment prompts. A null status keeps the "denied" banner from showing behind it.
    const isFirstMoment = listEnabledMoments(records.state.getState().moments).length === 1;
    if (requestsPermission && isFirstMoment) state.setState({ permission: null });
    await reminders.setChannelName(localizer.getState().t('reminders.channelName'));
    const permission = await (requestsPermission
      ? reminders.requestPermission()
      : reminders.getPermission());
    state.setState({ permission });
  }

  function listExpectedReminders(): Reminder[] {
    const { moments, pause, child } = records.state.getState();
    if (state.getState().permission !== 'granted' || isPaused(pause)) return [];
    const { t } = localizer.getState();
    return listEnabledMoments(moments).map((moment) => ({
      momentId: moment.id,
      time: moment.time,
      timeZone: clock.getTimeZone(),
      title: t('reminders.title'),
      body: formatReminderBody(t, moment, child?.name ?? ''),
    }));
  }

  /** Bypasses `records.write`, whose error says that the parent's change was not saved. */
  async function saveNotificationIds(notificationIds: Map<string, string>): Promise<void> {
    for (const moment of records.state.getState().moments) {
      const notificationId = notificationIds.get(moment.id) ?? null;
      if (notificationId === moment.notificationId) continue;
      await database.write((connection) =>
        updateNotificationId(connection, moment.id, notificationId),
      );
      await records.reload(['moments']);
    }
  }

  async function runSync(options: SyncOptions): Promise<void> {
    try {
      await updatePermission(options);
      const { notificationIds, errors } = await reconcileReminders(
        reminders,
        listExpectedReminders(),
        clock.getNow().localTime,
      );
      errors.forEach((error) => console.error(error));
      await saveNotificationIds(notificationIds);
      state.setState({ hasSyncFailed: errors.length > 0 });
    } catch (error) {
      console.error(error);
      state.setState({ hasSyncFailed: true });
    }
  }

  return {
    state,
    syncReminders: () => enqueue(() => runSync({})),
    async syncAfterWrite(write, options = {}) {
      const result = await write;
      if (result.ok) await enqueue(() => runSync(options));
      return result;
    },
    cancelAllReminders: () => enqueue(() => reminders.cancelAll()),
  };
}
