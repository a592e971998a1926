import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection } from '@/db/connection';
import type { Database } from '@/db/database';
import { EMPTY_RECORDS, loadRecords, type RecordKey, type Records } from '@/db/records';
import type { Clock } from '@/services/clock';
import type { EarnedBadge, Timestamp } from '@/types';

import type { FeedbackStore } from './feedbackStore';

export type WriteResult<Value = void> = { ok: true; value: Value } | { ok: false };

export interface RecordStore {
  state: StoreApi<Records>;
  reload: (keys: readonly RecordKey[]) => Promise<void>;
  /**
   * Runs `operation` in one transaction and publishes the records in `changedKeys` after the
   * commit. A failure saves nothing and is shown to the parent.
   */
  write: <Value>(
    changedKeys: readonly RecordKey[],
    operation: (connection: Connection, now: Timestamp) => Promise<Value>,
  ) => Promise<WriteResult<Value>>;
}

export function createRecordStore(
  database: Database,
  clock: Clock,
  feedback: FeedbackStore,
): RecordStore {
  const state = createStore<Records>(() => EMPTY_RECORDS);

  function celebrateNewBadges(badges: readonly EarnedBadge[]): void {
    const knownIds = state.getState().badges.map((badge) => badge.id);
    const newIds = badges.map((badge) => badge.id).filter((id) => !knownIds.includes(id));
    if (newIds.length > 0) feedback.setCelebratedBadges(newIds);
  }

  return {
    state,
    async reload(keys) {
      const today = clock.getNow().localDate;
      state.setState(await database.read((connection) => loadRecords(connection, keys, today)));
    },
    async write(changedKeys, operation) {
      const now = clock.getNow();
      try {
        const { value, records } = await database.write(async (connection) => ({
          value: await operation(connection, now),
          records: await loadRecords(connection, changedKeys, now.localDate),
        }));
        if (records.badges) celebrateNewBadges(records.badges);
        state.setState(records);
        return { ok: true, value };
      } catch (error) {
        feedback.reportError('save', error);
        return { ok: false };
      }
    },
  };
}
