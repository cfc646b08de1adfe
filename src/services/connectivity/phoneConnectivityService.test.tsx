import { MINUTE_MS, SECOND_MS } from '@inkgrove/domain';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import { testCleanup } from '../../../tests/support/cleanup';
import { phoneConnectivityService } from './phoneConnectivityService';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

// The states that expo-network's NetworkModule.kt and NetworkModule.swift emit.
const WIFI = { type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: true };
const CELLULAR = { ...WIFI, type: NetworkStateType.CELLULAR };
const NO_NETWORK = { type: NetworkStateType.NONE, isConnected: false, isInternetReachable: false };

const getStateMock = jest.mocked(getNetworkStateAsync);

async function subscribeOnNetwork(initialState: NetworkState) {
  const removeListener = jest.fn();
  const addNetworkListener = jest.mocked(addNetworkStateListener);
  const addAppStateListener = jest.mocked(AppState.addEventListener);
  addNetworkListener.mockReturnValue({ remove: removeListener });
  getStateMock.mockResolvedValue(initialState);
  const listener = jest.fn();
  const onConnectionStale = jest.fn();
  const unsubscribe = phoneConnectivityService.subscribe(listener, onConnectionStale);
  testCleanup.addTask(unsubscribe);
  await jest.advanceTimersByTimeAsync(0);
  return {
    listener,
    onConnectionStale,
    unsubscribe,
    removeListener,
    emitEvent: (state: NetworkState) => addNetworkListener.mock.lastCall?.[0](state),
    setAppState: (state: AppStateStatus) => addAppStateListener.mock.lastCall?.[1](state),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
});

test('a stale loss event on a working network never reports offline', async () => {
  const { listener, emitEvent } = await subscribeOnNetwork(WIFI);

  emitEvent(NO_NETWORK);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('a loss that the next poll confirms reports offline', async () => {
  const { listener, emitEvent } = await subscribeOnNetwork(WIFI);
  getStateMock.mockResolvedValue(NO_NETWORK);

  emitEvent(NO_NETWORK);
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('a network that returns without an event is found by polling', async () => {
  const { listener } = await subscribeOnNetwork(NO_NETWORK);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(listener).toHaveBeenLastCalledWith(false);

  getStateMock.mockResolvedValue(WIFI);
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a loss is found although Android still names the lost network at the first poll', async () => {
  const { listener, emitEvent } = await subscribeOnNetwork(WIFI);
  getStateMock.mockResolvedValue(NO_NETWORK).mockResolvedValueOnce(WIFI);

  emitEvent(NO_NETWORK);
  await jest.advanceTimersByTimeAsync(20 * SECOND_MS);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test("a network that blocks the system's probe counts as online", async () => {
  const { listener } = await subscribeOnNetwork({ ...WIFI, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[true]]);
});

test.each([
  ['fails', () => Promise.reject(new Error('ReactContextLost'))],
  ['hangs', () => new Promise<NetworkState>(() => undefined)],
])('polling continues after a request that %s', async (_name, getState) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { listener } = await subscribeOnNetwork(NO_NETWORK);
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);

  getStateMock.mockResolvedValue(WIFI).mockImplementationOnce(getState);
  await jest.advanceTimersByTimeAsync(4 * SECOND_MS);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a slow poll does not replace the state of a later event', async () => {
  const { listener, emitEvent } = await subscribeOnNetwork(NO_NETWORK);
  getStateMock
    .mockResolvedValue(WIFI)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500, NO_NETWORK)));
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);

  emitEvent(WIFI);
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('nothing is polled in the background', async () => {
  const { setAppState, emitEvent } = await subscribeOnNetwork(WIFI);

  setAppState('background');
  emitEvent(NO_NETWORK);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getStateMock).toHaveBeenCalledTimes(1);
});

test.each([
  [['background', 'active'], 1],
  [['inactive', 'active'], 0],
] as const)('the app states %j make the connection stale %d times', async (states, count) => {
  const { setAppState, onConnectionStale } = await subscribeOnNetwork(WIFI);

  states.forEach(setAppState);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(onConnectionStale).toHaveBeenCalledTimes(count);
});

test.each([
  ['a change from Wi-Fi to cellular', [CELLULAR], 1],
  ['a change between two Wi-Fi networks', [NO_NETWORK, WIFI], 1],
  ['a change of signal strength', [WIFI], 0],
])('%s makes the connection stale as expected', async (_name, states, expectedCount) => {
  const { emitEvent, onConnectionStale } = await subscribeOnNetwork(WIFI);

  states.forEach(emitEvent);

  expect(onConnectionStale).toHaveBeenCalledTimes(expectedCount);
});

test('unsubscribing removes the listener and stops polling', async () => {
  const { unsubscribe, removeListener } = await subscribeOnNetwork(WIFI);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(removeListener).toHaveBeenCalledTimes(1);
  expect(getStateMock).toHaveBeenCalledTimes(1);
});
