import {
  completeActiveDay,
  repeatActiveDay,
  updateActiveDayVariant,
} from '@/db/operations/program';
import { endPause, startPause } from '@/db/tables/pause';
import { replaceProgramDays } from '@/db/tables/programDays';
import { createProgramDays } from '@/lib/program';
import type { DayVariant } from '@/types';

import type { RecordStore, WriteResult } from './recordStore';
import type { ReminderStore } from './reminderStore';

export interface ProgramActions {
  /** The value is the completed day's index, or null when no day could be completed. */
  completeProgramDay: () => Promise<WriteResult<number | null>>;
  repeatProgramDay: () => Promise<WriteResult>;
  setDayVariant: (variant: DayVariant) => Promise<WriteResult>;
  pauseProgram: () => Promise<WriteResult>;
  resumeProgram: () => Promise<WriteResult>;
  resetProgram: () => Promise<WriteResult>;
}

export function createProgramActions(
  { write }: RecordStore,
  { syncAfterWrite }: ReminderStore,
): ProgramActions {
  return {
    completeProgramDay: () => write(['programDays', 'stars', 'badges'], completeActiveDay),
    repeatProgramDay: () => write(['programDays'], repeatActiveDay),
    setDayVariant: (variant) =>
      write(['programDays'], (connection) => updateActiveDayVariant(connection, variant)),
    pauseProgram: () =>
      syncAfterWrite(write(['pause'], (connection, now) => startPause(connection, now.localDate))),
    resumeProgram: () =>
      syncAfterWrite(write(['pause'], (connection, now) => endPause(connection, now.localDate))),
    resetProgram: () =>
      write(['programDays'], (connection, now) =>
        replaceProgramDays(connection, createProgramDays(now.localDate)),
      ),
  };
}
