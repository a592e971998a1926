import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { NewerDatabaseError } from '@/db/migrations';
import { deleteAllRows } from '@/db/operations/family';
import { ALL_RECORD_KEYS } from '@/db/records';
import { markSendingMessagesFailed } from '@/db/tables/coachMessages';
import type { TabName } from '@/lib/tabs';
import { clearFlags, readLastTab, writeLastTab } from '@/services/storedFlags';

import type { CoachStore } from './coachStore';
import type { FeedbackStore } from './feedbackStore';
import type { RecordStore } from './recordStore';
import type { ReminderStore } from './reminderStore';

export interface SessionState {
  status: 'loading' | 'ready' | 'failed' | 'newerDatabase';
  lastTab: TabName;
}

export interface SessionStore {
  state: StoreApi<SessionState>;
  /** Opens the database and loads the records. After a failure, it is also the retry. */
  launchApp: () => Promise<void>;
  saveLastTab: (tab: TabName) => void;
  deleteAllData: () => Promise<void>;
}

interface SessionDependencies {
  database: Database;
  records: RecordStore;
  reminders: ReminderStore;
  coach: CoachStore;
  feedback: FeedbackStore;
}

export function createSessionStore({
  database,
  records,
  reminders,
  coach,
  feedback,
}: SessionDependencies): SessionStore {
  const state = createStore<SessionState>(() => ({ status: 'loading', lastTab: 'today' }));

  async function loadDatabase(): Promise<void> {
    await database.open();
    await records.reload(ALL_RECORD_KEYS);
    const { child, coachMessages } = records.state.getState();
    if (coachMessages.some((message) => message.status === 'sending')) {
      await records.write(['coachMessages'], markSendingMessagesFailed);
    }
    // This removes deleted text that an interrupted cleanup left. A failure does not block the launch.
    await (child ? database.checkpoint() : database.compact()).catch(console.error);
  }

  return {
    state,
    async launchApp() {
      try {
        const [lastTab] = await Promise.all([readLastTab(), loadDatabase()]);
        state.setState({
          status: 'ready',
          lastTab: records.state.getState().settings.onboarded ? lastTab : 'today',
        });
      } catch (error) {
        console.error(error);
        state.setState({
          status: error instanceof NewerDatabaseError ? 'newerDatabase' : 'failed',
        });
      }
    },
    saveLastTab(lastTab) {
      state.setState({ lastTab });
      // A lost flag only opens Today at the next launch, so the parent is not interrupted.
      writeLastTab(lastTab).catch(console.error);
    },
    async deleteAllData() {
      coach.abortRequest();
      state.setState({ lastTab: 'today' });
      const result = await records.write(ALL_RECORD_KEYS, deleteAllRows);
      if (!result.ok) return;
      coach.setDraft('');
      feedback.hideSnackbar();
      feedback.setCelebratedBadges([]);
      await feedback.reportFailure(
        'cleanup',
        Promise.all([reminders.cancelAllReminders(), database.compact(), clearFlags()]),
      );
    },
  };
}
