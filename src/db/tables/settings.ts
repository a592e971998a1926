import type { Settings } from '@/types';

import type { Connection, StoredRow } from '../connection';

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  briefLanguage: null,
  appearance: 'system',
  caregiverNote: '',
  onboarded: false,
  regressionDismissedDate: null,
  noPoopDismissedDate: null,
};

const COLUMNS = `language, briefLanguage, appearance, caregiverNote, onboarded,
  regressionDismissedDate, noPoopDismissedDate`;

export async function getSettings(connection: Connection): Promise<Settings> {
  const row = await connection.getFirstAsync<StoredRow<Settings>>(
    `SELECT ${COLUMNS} FROM settings`,
    [],
  );
  return row ? { ...row, onboarded: row.onboarded === 1 } : DEFAULT_SETTINGS;
}

export async function updateSettings(
  connection: Connection,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = { ...(await getSettings(connection)), ...changes };
  await connection.runAsync(
    `REPLACE INTO settings (id, ${COLUMNS}) VALUES (1, ?, ?, ?, ?, ?, ?, ?)`,
    [
      settings.language,
      settings.briefLanguage,
      settings.appearance,
      settings.caregiverNote.trim(),
      Number(settings.onboarded),
      settings.regressionDismissedDate,
      settings.noPoopDismissedDate,
    ],
  );
}
