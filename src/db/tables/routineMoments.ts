import type { RoutineMoment } from '@/types';

import type { Connection, StoredRow } from '../connection';

export type MomentChanges = Partial<Pick<RoutineMoment, 'label' | 'time' | 'enabled'>>;

/** Returns the moments in creation order, so that a row stays in position while it is edited. */
export async function listMoments(connection: Connection): Promise<RoutineMoment[]> {
  const rows = await connection.getAllAsync<StoredRow<RoutineMoment>>(
    'SELECT * FROM routineMoments ORDER BY rowid',
    [],
  );
  return rows.map((row) => ({ ...row, enabled: row.enabled === 1 }));
}

export async function insertMoment(
  connection: Connection,
  { label, preset, time, enabled }: Omit<RoutineMoment, 'id' | 'notificationId'>,
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO routineMoments (label, preset, time, enabled) VALUES (?, ?, ?, ?)',
    [label.trim(), preset, time, Number(enabled)],
  );
}

export async function updateMoment(
  connection: Connection,
  id: string,
  { label, time, enabled }: MomentChanges,
): Promise<void> {
  await connection.runAsync(
    `UPDATE routineMoments
     SET label = coalesce(?, label), time = coalesce(?, time), enabled = coalesce(?, enabled)
     WHERE id = ?`,
    [label?.trim() ?? null, time ?? null, enabled === undefined ? null : Number(enabled), id],
  );
}

export async function updateNotificationId(
  connection: Connection,
  id: string,
  notificationId: string | null,
): Promise<void> {
  await connection.runAsync('UPDATE routineMoments SET notificationId = ? WHERE id = ?', [
    notificationId,
    id,
  ]);
}

export async function deleteCustomMoment(connection: Connection, id: string): Promise<void> {
  await connection.runAsync(`DELETE FROM routineMoments WHERE id = ? AND preset = 'custom'`, [id]);
}
