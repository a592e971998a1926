import { selectAdvisory, type Advisory } from '@/lib/advisory';

import { useToday } from './useDevice';
import { useRecords } from './useRecords';

export function useAdvisory(): Advisory | null {
  const today = useToday();
  const { activity, programDays, pause, settings } = useRecords((records) => records);
  return selectAdvisory({ ...activity, programDays, pause, settings, today });
}
