import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** An unknown state counts as online: the request is tried, and a failure offers Retry. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const systemConnectivity: Connectivity = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
