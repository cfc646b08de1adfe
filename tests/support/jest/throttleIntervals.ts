import { performance } from 'node:perf_hooks';

const IDLE_TO_BUSY_RATIO = 3;

/**
 * Makes an interval skip ticks after a slow callback. Testing Library polls every 50 ms, and a role
 * query can take longer, which would starve the app under test. The patch has to stay while
 * `configure` has no option for that interval.
 */
export function throttleIntervals() {
  const setNativeInterval = globalThis.setInterval;

  function setThrottledInterval(
    callback: (...args: unknown[]) => void,
    intervalMs?: number,
    ...args: unknown[]
  ) {
    let nextRunTime = 0;
    return setNativeInterval(() => {
      const startTime = performance.now();
      if (startTime >= nextRunTime) {
        callback(...args);
        const endTime = performance.now();
        nextRunTime = endTime + (endTime - startTime) * IDLE_TO_BUSY_RATIO;
      }
    }, intervalMs);
  }

  Object.assign(globalThis, { setInterval: setThrottledInterval });
}
