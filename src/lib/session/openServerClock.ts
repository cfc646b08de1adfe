import { type ClockReading, getServerTimeContract, SECOND_MS } from '@inkgrove/domain';
import { z } from 'zod';

import { callFunction } from '../firebase/callFunction';
import type { FirebaseClient } from '../firebase/FirebaseClient';
import type { StorageArea } from '../storage/createUserStorage';
import { withTimeout } from '../withTimeout';

const OFFSET_KEY = 'clockOffsetMs';
const MEASURED_AT_KEY = 'clockMeasuredAt';
const READING_TIMEOUT_MS = 5 * SECOND_MS;

export interface ServerClock {
  /** Epoch milliseconds: the device's time plus the last measured offset. */
  getTime: () => number;
  /** Measures the offset with one call to the server. */
  synchronize: () => Promise<void>;
  /** `getTime`, with the measurement that it is based on. */
  getReading: () => ClockReading;
  /** Resolves when the measurement in flight, if any, has succeeded or failed. */
  waitForMeasurement: () => Promise<unknown>;
  /**
   * `getReading` after the measurement in flight. Five seconds after that began, the earlier offset
   * applies, so slow functions delay a queue of edits once and not for each edit.
   */
  waitForReading: () => Promise<ClockReading>;
}

/**
 * The server read its clock at some time during the call, and a cold start makes the two directions
 * unequal. So this returns the smallest correction that is consistent with the measurement.
 */
export function calculateClockOffsetMs(
  sentAt: number,
  serverTime: number,
  receivedAt: number,
): number {
  return serverTime - Math.min(receivedAt, Math.max(sentAt, serverTime));
}

export async function openServerClock(
  firebase: FirebaseClient,
  cache: StorageArea,
): Promise<ServerClock> {
  let offsetMs = (await cache.read(OFFSET_KEY, z.number())) ?? 0;
  let measuredAt = (await cache.read(MEASURED_AT_KEY, z.number())) ?? 0;
  let lastMeasurement = Promise.resolve();
  let measurementOrTimeout: Promise<unknown> = lastMeasurement;
  const getTime = (): number => Date.now() + offsetMs;
  const getReading = (): ClockReading => ({
    time: getTime(),
    measurement: { offsetMs, measuredAt },
  });

  async function measureOffset(): Promise<void> {
    const sentAt = Date.now();
    const { serverTime } = await callFunction(firebase, getServerTimeContract, {});
    offsetMs = calculateClockOffsetMs(sentAt, serverTime, Date.now());
    measuredAt = serverTime;
    await Promise.all([
      cache.write(OFFSET_KEY, offsetMs),
      cache.write(MEASURED_AT_KEY, measuredAt),
    ]);
  }

  return {
    getTime,
    synchronize: () => {
      lastMeasurement = measureOffset();
      measurementOrTimeout = Promise.allSettled([withTimeout(lastMeasurement, READING_TIMEOUT_MS)]);
      return lastMeasurement;
    },
    getReading,
    waitForMeasurement: () => Promise.allSettled([lastMeasurement]),
    waitForReading: () => measurementOrTimeout.then(getReading),
  };
}
