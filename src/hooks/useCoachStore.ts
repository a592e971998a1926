import { useStore } from 'zustand';

import { useStores } from '@/context/ServicesProvider';
import type { CoachState } from '@/stores/coachStore';

export function useCoachStore<Selection>(select: (state: CoachState) => Selection): Selection {
  return useStore(useStores().coach.state, select);
}
