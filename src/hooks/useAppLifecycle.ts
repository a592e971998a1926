import { useEffect } from 'react';

import { useServices, useStores } from '@/context/ServicesProvider';
import { startSubscriptions } from '@/stores/startSubscriptions';

import { useCelebrationLifecycle, useSnackbarLifecycle } from './useFeedback';

/** Runs the app-wide effects. Mount it once, after the records are loaded. */
export function useAppLifecycle(): void {
  const stores = useStores();
  const services = useServices();
  useEffect(() => startSubscriptions(stores, services), [stores, services]);
  useSnackbarLifecycle();
  useCelebrationLifecycle();
}
