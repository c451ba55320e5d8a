import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { nativeNetworkState } from './nativeNetworkState';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: false })),
}));

it('reports the initial state', async () => {
  const listener = jest.fn();

  nativeNetworkState.subscribeToOnlineState(listener);
  await getNetworkStateAsync();

  expect(listener.mock.calls).toEqual([[false]]);
});

it('drops an initial state that arrives after a change', async () => {
  const listener = jest.fn();

  nativeNetworkState.subscribeToOnlineState(listener);
  jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected: true });
  await getNetworkStateAsync();

  expect(listener.mock.calls).toEqual([[true]]);
});
