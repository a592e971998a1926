import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/services/services';

import { AutomationBridge } from './browser/AutomationBridge';
import { createBrowserServices } from './browser/browserServices';
import { installFontScale } from './browser/fontScale';
import { SystemOverlays } from './browser/SystemOverlays';
import { createDevServices } from './devServices';
import { devSettings } from './devSettings';
import { injectFaults } from './faults';
import { DevPanel } from './panel/DevPanel';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const isBrowser = Platform.OS === 'web';

if (isBrowser)
  devSettings.persist.onFinishHydration(({ fontScale }) => installFontScale(fontScale));

function createServices(): Services {
  const services = isBrowser ? createBrowserServices(createDevServices()) : createDevServices();
  return injectFaults(services, () => devSettings.getState().fault);
}

function DevApp(): ReactElement {
  const [services] = useState(createServices);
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

/** The services depend on the stored dev settings, which load asynchronously. */
function DevRoot(): ReactElement | null {
  const { onFinishHydration, hasHydrated } = devSettings.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated) ? <DevApp /> : null;
}

registerRootComponent(DevRoot);
