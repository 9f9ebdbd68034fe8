import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function subscribe(initialState: Promise<NetworkState>) {
  const remove = jest.fn();
  const listener = jest.fn();
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const unsubscribe = network.subscribe(listener);
  const emitState = jest.mocked(addNetworkStateListener).mock.lastCall![0];
  return { listener, emitState, unsubscribe, remove };
}

it('reports the initial state, then each change', async () => {
  const { listener, emitState } = subscribe(Promise.resolve({ isConnected: false }));
  await Promise.resolve();
  emitState({ isConnected: true });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('ignores an initial state that arrives after a change', async () => {
  const { listener, emitState } = subscribe(Promise.resolve({ isConnected: false }));
  emitState({ isConnected: true });
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([[true]]);
});

it('treats an unreadable state as online', async () => {
  const { listener } = subscribe(Promise.reject(new Error('unavailable')));
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([[true]]);
});

it('removes its listener on unsubscribe', () => {
  const { unsubscribe, remove } = subscribe(Promise.resolve({}));
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});

it('reads the state again when the app returns to the foreground', async () => {
  const { listener, emitState } = subscribe(Promise.resolve({ isConnected: true }));
  emitState({ isConnected: false });
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
