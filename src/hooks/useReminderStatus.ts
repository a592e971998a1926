import { useStore } from 'zustand';

import { useStores } from '@/context/ServicesProvider';
import { isPaused } from '@/lib/program';

import { useRecords } from './useRecords';

type ReminderStatus = 'off' | 'paused' | 'silent' | 'failed' | 'scheduled';

/** Says whether the enabled moments will notify, and if not, why. */
export function useReminderStatus(): ReminderStatus {
  const { permission, hasSyncFailed } = useStore(useStores().reminders.state);
  const hasEnabledMoment = useRecords(({ moments }) => moments.some((moment) => moment.enabled));
  const pause = useRecords((records) => records.pause);
  if (hasSyncFailed) return 'failed';
  if (!hasEnabledMoment) return 'off';
  if (isPaused(pause)) return 'paused';
  return permission === 'denied' ? 'silent' : 'scheduled';
}
