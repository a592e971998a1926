import { useStores } from '@/context/ServicesProvider';
import type { Actions } from '@/stores/createStores';

export function useActions(): Actions {
  return useStores().actions;
}
