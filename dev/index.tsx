import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppRoot } from '@/AppRoot';

import { AutomationBridge } from './browser/AutomationBridge';
import { createBrowserServices } from './browser/browserServices';
import { SystemOverlays } from './browser/SystemOverlays';
import { createDevServices } from './devServices';
import { devSettings } from './devSettings';
import { DevPanel } from './panel/DevPanel';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const isBrowser = Platform.OS === 'web';
const services = isBrowser ? createBrowserServices(createDevServices()) : createDevServices();

function DevApp(): ReactElement | null {
  const { onFinishHydration, hasHydrated } = devSettings.persist;
  if (!useSyncExternalStore(onFinishHydration, hasHydrated)) return null;
  return (
    <AppRoot services={services}>
      <SafeAreaInsetsContext value={initialWindowMetrics?.insets ?? NO_INSETS}>
        <DevPanel />
        {isBrowser && <SystemOverlays />}
        {isBrowser && <AutomationBridge />}
      </SafeAreaInsetsContext>
    </AppRoot>
  );
}

registerRootComponent(DevApp);
