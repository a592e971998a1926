import { findHelplines, type Helplines } from '@/lib/helplines';

import { useDevice } from './useDevice';
import { useLocalizer } from './useLocalizer';

export function useHelplines(): Helplines | null {
  return findHelplines(useDevice((state) => state.settings.regionCode));
}

/** Returns the region's emergency number, or "your local emergency number". */
export function useEmergencyNumberText(): string {
  const { t } = useLocalizer();
  return useHelplines()?.emergencyNumber ?? t('helplines.localEmergencyNumber');
}
