import { setTimeout as delay } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

interface WaitOptions {
  timeoutMs?: number;
  intervalMs?: number;
}

/**
 * Polls `condition` until it neither throws nor returns `false` or `null`, and returns its value.
 * So a predicate, a lookup and a block of `expect` calls all work.
 */
export async function waitUntil<Value>(
  condition: () => Value | false | null | Promise<Value | false | null>,
  { timeoutMs = WAIT_TIMEOUT_MS, intervalMs = POLL_INTERVAL_MS }: WaitOptions = {},
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    let failure: unknown;
    try {
      const value = await condition();
      if (value !== false && value !== null) {
        return value;
      }
      failure = new Error(`condition still returned ${String(value)} after ${timeoutMs} ms`);
    } catch (error) {
      failure = error;
    }
    if (Date.now() >= deadline) {
      throw failure;
    }
    await delay(intervalMs);
  }
}

/** Polls a block of assertions until it does not throw. */
export async function waitUntilPasses(runAssertions: () => unknown, options?: WaitOptions) {
  await waitUntil(async () => {
    await runAssertions();
    return true;
  }, options);
}
