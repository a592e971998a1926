import { upsertChildProfile } from '@/db/operations/family';
import { deleteFavorite, insertFavorite } from '@/db/tables/favorites';
import { updateSettings } from '@/db/tables/settings';
import type { ScriptId } from '@/lib/content';
import type { ChildProfile, Settings } from '@/types';

import type { RecordStore, WriteResult } from './recordStore';
import type { ReminderStore } from './reminderStore';

export interface FamilyActions {
  saveChildProfile: (profile: ChildProfile) => Promise<WriteResult>;
  saveSettings: (changes: Partial<Settings>) => Promise<WriteResult>;
  setFavorite: (scriptId: ScriptId, isFavorite: boolean) => Promise<WriteResult>;
}

export function createFamilyActions(
  { write }: RecordStore,
  { syncAfterWrite }: ReminderStore,
): FamilyActions {
  return {
    // A new name can appear in a custom label, and must then leave the notification text.
    saveChildProfile: (profile) =>
      syncAfterWrite(
        write(['child', 'programDays', 'moments'], (connection, now) =>
          upsertChildProfile(connection, profile, now.at),
        ),
      ),
    saveSettings: (changes) =>
      write(['settings'], (connection) => updateSettings(connection, changes)),
    setFavorite: (scriptId, isFavorite) =>
      write(['favoriteIds'], (connection, now) =>
        isFavorite
          ? insertFavorite(connection, scriptId, now.at)
          : deleteFavorite(connection, scriptId),
      ),
  };
}
