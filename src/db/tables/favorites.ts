import type { ScriptId } from '@/lib/content';

import type { Connection } from '../connection';

export async function listFavoriteIds(connection: Connection): Promise<ScriptId[]> {
  const rows = await connection.getAllAsync<{ scriptId: ScriptId }>(
    'SELECT scriptId FROM favorites ORDER BY addedAt',
    [],
  );
  return rows.map((row) => row.scriptId);
}

export async function insertFavorite(
  connection: Connection,
  scriptId: ScriptId,
  addedAt: number,
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO favorites (scriptId, addedAt) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [scriptId, addedAt],
  );
}

export async function deleteFavorite(connection: Connection, scriptId: ScriptId): Promise<void> {
  await connection.runAsync('DELETE FROM favorites WHERE scriptId = ?', [scriptId]);
}
