import { listenWithRetry } from './listenWithRetry';

function startTestListener() {
  const startListener = jest.fn().mockReturnValue(jest.fn());
  const unsubscribe = listenWithRetry(startListener, { next: jest.fn(), error: jest.fn() });
  const getObserver = () => startListener.mock.lastCall[0];
  const emitError = () => getObserver().error(new Error('the listener failed'));

  return {
    startListener,
    unsubscribe,
    emitError,
    emitSnapshot: (fromCache: boolean) => getObserver().next({ metadata: { fromCache } }),
    measureRestartDelayMs: () => {
      const failedAt = Date.now();
      emitError();
      jest.runOnlyPendingTimers();
      return Date.now() - failedAt;
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the delay doubles with each consecutive error', () => {
  const { measureRestartDelayMs } = startTestListener();

  expect(Array.from({ length: 3 }, measureRestartDelayMs)).toEqual([250, 500, 1000]);
});

test.each([
  ['a server snapshot resets the delay', false, 250],
  ['a cached snapshot does not reset the delay', true, 500],
])('%s', (_description, fromCache, expectedDelayMs) => {
  const { emitSnapshot, measureRestartDelayMs } = startTestListener();
  measureRestartDelayMs();

  emitSnapshot(fromCache);

  expect(measureRestartDelayMs()).toBe(expectedDelayMs);
});

test('unsubscribing cancels a pending restart', () => {
  const { startListener, unsubscribe, emitError } = startTestListener();
  emitError();

  unsubscribe();
  jest.runAllTimers();

  expect(startListener).toHaveBeenCalledTimes(1);
});
