import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/context/ServicesProvider';
import {
  createTimelineStore,
  type TimelineState,
  type TimelineStore,
} from '@/stores/timelineStore';

import { useEventsEffect } from './useEventsEffect';

export function useTimeline(): TimelineState & Omit<TimelineStore, 'state'> {
  const { database } = useStores();
  const [{ state, refresh, loadNextPage }] = useState(() => createTimelineStore(database));
  useEventsEffect(refresh);
  return { ...useStore(state), refresh, loadNextPage };
}
