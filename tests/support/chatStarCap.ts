import { DAY_MS, MINUTE_MS } from '@inkgrove/domain';

import { waitUntil } from './waitUntil';

const TEST_TIMEOUT_MS = 2 * MINUTE_MS;

/** Delays each test that could span midnight UTC, when the server resets the message star cap. */
export function delayTestsNearUtcMidnight() {
  const timeoutMs = 2 * TEST_TIMEOUT_MS;
  beforeEach(
    () => waitUntil(() => DAY_MS - (Date.now() % DAY_MS) > TEST_TIMEOUT_MS, { timeoutMs }),
    timeoutMs,
  );
}
