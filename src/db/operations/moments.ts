import { canAddCustomMoment, MAX_CUSTOM_MOMENT_COUNT } from '@/lib/moments';
import type { RoutineMoment } from '@/types';

import type { Connection } from '../connection';
import { insertMoment, listMoments } from '../tables/routineMoments';

export async function insertCustomMoment(
  connection: Connection,
  { label, time }: Pick<RoutineMoment, 'label' | 'time'>,
): Promise<void> {
  if (!canAddCustomMoment(await listMoments(connection))) {
    throw new Error(`routineMoments must hold at most ${MAX_CUSTOM_MOMENT_COUNT} custom moments`);
  }
  await insertMoment(connection, { label, time, preset: 'custom', enabled: true });
}
