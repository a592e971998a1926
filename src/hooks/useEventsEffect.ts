import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useRecords } from './useRecords';

/** Calls `effect` when the screen gains focus and, while it has focus, after each event change. */
export function useEventsEffect(effect: () => unknown): void {
  const isFocused = useIsFocused();
  // Every event write and date change replaces `activity`, so its identity marks a change.
  const activity = useRecords((records) => (isFocused ? records.activity : null));
  useEffect(() => {
    if (activity) effect();
  }, [activity, effect]);
}
