import { calculateTally, type Tally } from '@/lib/tallies';

import { useToday } from './useDevice';
import { useRecords } from './useRecords';

export function useTodayTally(): Tally {
  const today = useToday();
  return calculateTally(useRecords(({ activity }) => activity.countsByDate[today]));
}
