import { useStore } from 'zustand';

import { useStores } from '@/context/ServicesProvider';
import type { Localizer } from '@/i18n/localizer';

export function useLocalizer(): Localizer {
  return useStore(useStores().localizer);
}
