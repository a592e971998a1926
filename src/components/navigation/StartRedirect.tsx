import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/context/ServicesProvider';
import { useRecords } from '@/hooks/useRecords';

export function StartRedirect(): ReactElement {
  const isOnboarded = useRecords((records) => records.settings.onboarded);
  const lastTab = useStore(useStores().session.state, (state) => state.lastTab);
  return <Redirect href={isOnboarded ? `/${lastTab}` : '/welcome'} />;
}
