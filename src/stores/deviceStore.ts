import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';
import type { DeviceSettings, Timestamp } from '@/types';

export interface DeviceState {
  now: Timestamp;
  settings: DeviceSettings;
  isOnline: boolean;
}

export interface DeviceStore {
  state: StoreApi<DeviceState>;
  /** Reads again what can change while the app is in the background. */
  refresh: () => Promise<void>;
  /** Follows the clock and the connection. Returns the function that unsubscribes. */
  subscribeToDevice: () => () => void;
}

export function createDeviceStore({
  clock,
  connectivity,
  getDeviceSettings,
}: Services): DeviceStore {
  const state = createStore<DeviceState>(() => ({
    now: clock.getNow(),
    settings: getDeviceSettings(),
    isOnline: true,
  }));

  return {
    state,
    async refresh() {
      const settings = getDeviceSettings();
      // New settings re-render every text, so equal ones keep their identity.
      if (JSON.stringify(settings) !== JSON.stringify(state.getState().settings)) {
        state.setState({ settings });
      }
      state.setState({ now: clock.getNow() });
      state.setState({ isOnline: await connectivity.isOnline() });
    },
    subscribeToDevice() {
      const unsubscribeClock = clock.subscribe(() => state.setState({ now: clock.getNow() }));
      const unsubscribeConnectivity = connectivity.subscribe((isOnline) =>
        state.setState({ isOnline }),
      );
      return () => {
        unsubscribeClock();
        unsubscribeConnectivity();
      };
    },
  };
}
