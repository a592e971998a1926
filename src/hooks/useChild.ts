import { createDefaultProfile } from '@/lib/child';
import type { ChildProfile } from '@/types';

import { useToday } from './useDevice';
import { useLocalizer } from './useLocalizer';
import { useRecords } from './useRecords';

/** Returns the saved profile, or the defaults before setup. */
export function useChildProfile(): ChildProfile {
  const today = useToday();
  return useRecords((records) => records.child) ?? createDefaultProfile(today);
}

/** Returns the child's name, or "your child" without one. */
export function useChildDisplayName(): string {
  const { t } = useLocalizer();
  return useChildProfile().name || t('common.yourChild');
}
