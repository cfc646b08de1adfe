import { setTimeout as delay } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

type NotReady = false | null | undefined;

interface WaitOptions {
  timeoutMs?: number;
  intervalMs?: number;
}

/** Polls `condition` until it returns a value other than `false`, `null` and `undefined`. */
export async function waitUntil<Value>(
  condition: () => Value | NotReady | Promise<Value | NotReady>,
  { timeoutMs = WAIT_TIMEOUT_MS, intervalMs = POLL_INTERVAL_MS }: WaitOptions = {},
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    let failure: unknown;
    try {
      const value = await condition();
      if (value !== false && value !== null && value !== undefined) {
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
