import { insertCustomMoment } from '@/db/operations/moments';
import { deleteCustomMoment, updateMoment } from '@/db/tables/routineMoments';
import type { RoutineMoment } from '@/types';

import type { RecordStore, WriteResult } from './recordStore';
import type { ReminderStore } from './reminderStore';

export type MomentInput = Pick<RoutineMoment, 'label' | 'time'>;

export interface MomentActions {
  /** Adds an enabled custom moment. */
  addMoment: (input: MomentInput) => Promise<WriteResult>;
  editMoment: (id: string, changes: Partial<MomentInput>) => Promise<WriteResult>;
  setMomentEnabled: (id: string, enabled: boolean) => Promise<WriteResult>;
  deleteMoment: (id: string) => Promise<WriteResult>;
}

export function createMomentActions(
  { write }: RecordStore,
  { syncAfterWrite }: ReminderStore,
): MomentActions {
  return {
    addMoment: (input) =>
      syncAfterWrite(
        write(['moments'], (connection) => insertCustomMoment(connection, input)),
        { requestsPermission: true },
      ),
    editMoment: (id, changes) =>
      syncAfterWrite(write(['moments'], (connection) => updateMoment(connection, id, changes))),
    setMomentEnabled: (id, enabled) =>
      syncAfterWrite(
        write(['moments'], (connection) => updateMoment(connection, id, { enabled })),
        { requestsPermission: enabled },
      ),
    deleteMoment: (id) =>
      syncAfterWrite(write(['moments'], (connection) => deleteCustomMoment(connection, id))),
  };
}
