import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices, useStores } from '@/context/ServicesProvider';

import { devSettings, type DevSettings } from '../devSettings';
import { SAMPLE_FAMILIES, type SampleFamily, type SampleFamilyId } from '../samples/families';
import { loadSampleFamily } from '../samples/loadSampleFamily';

declare global {
  interface Window {
    pipitDev: {
      loadSampleFamily: (family: SampleFamilyId | SampleFamily) => Promise<void>;
      updateDevSettings: (changes: Partial<DevSettings>) => void;
      navigate: (path: string) => void;
    };
  }
}

/** Gives browser tests and scripts the dev panel's controls, as `window.pipitDev`. */
export function AutomationBridge(): null {
  const stores = useStores();
  const { clock } = useServices();
  useEffect(() => {
    window.pipitDev = {
      loadSampleFamily: (family) =>
        loadSampleFamily(
          stores,
          clock,
          typeof family === 'string' ? SAMPLE_FAMILIES[family] : family,
        ),
      updateDevSettings: (changes) => void devSettings.setState(changes),
      navigate: (path) => router.navigate(path),
    };
  }, [stores, clock]);
  return null;
}
