import { type ClockReading, SECOND_MS } from '@inkgrove/domain';

import type { Session } from '@/lib/session/Session';
import { withTimeout } from '@/lib/withTimeout';

const CLOCK_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Waits for the measurement that a reconnection starts. After the timeout the earlier offset
 * applies, so slow functions cannot delay an edit.
 */
export async function readClockAtSend({ clock }: Session): Promise<ClockReading> {
  await Promise.allSettled([withTimeout(clock.waitForMeasurement(), CLOCK_TIMEOUT_MS)]);
  return clock.getReading();
}
