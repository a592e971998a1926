import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { systemConnectivity } from '@/services/connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

describe('systemConnectivity', () => {
  test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: false, isInternetReachable: false }, false],
    [{}, true],
  ])('isOnline maps %j to %s', async (state, expected) => {
    getNetworkStateAsync.mockResolvedValue(state);

    expect(await systemConnectivity.isOnline()).toBe(expected);
  });

  test('subscribe reports each change', () => {
    const listener = jest.fn();
    systemConnectivity.subscribe(listener);
    const [emitState] = addNetworkStateListener.mock.lastCall;

    emitState({ isConnected: false });
    emitState({ isConnected: true });

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('subscribe returns the function that removes the subscription', () => {
    const unsubscribe = systemConnectivity.subscribe(jest.fn());

    unsubscribe();

    expect(addNetworkStateListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
  });
});
