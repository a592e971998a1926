import { useStore } from 'zustand';

import { useStores } from '@/context/ServicesProvider';
import type { Records } from '@/db/records';

export function useRecords<Selection>(select: (records: Records) => Selection): Selection {
  return useStore(useStores().records.state, select);
}
