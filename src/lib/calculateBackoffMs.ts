const INITIAL_BACKOFF_MS = 250;
const MAX_BACKOFF_MS = 30_000;

/** Doubles with each consecutive failure; `failureCount` starts at 1. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
}
