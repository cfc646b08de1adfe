import { type ClockReading, getServerTimeContract } from '@inkgrove/domain';
import { z } from 'zod';

import { callFunction } from '../firebase/callFunction';
import type { FirebaseClient } from '../firebase/FirebaseClient';
import type { StorageArea } from '../storage/createUserStorage';

const OFFSET_KEY = 'clockOffsetMs';
const MEASURED_AT_KEY = 'clockMeasuredAt';

export interface ServerClock {
  /** Epoch milliseconds: the device's time plus the last measured offset. */
  getTime: () => number;
  /** Measures the offset with one call to the server. */
  synchronize: () => Promise<void>;
  /** `getTime`, with the measurement that it is based on. */
  getReading: () => ClockReading;
  /** Resolves when the measurement in flight, if any, has succeeded or failed. */
  waitForMeasurement: () => Promise<unknown>;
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
  const getTime = (): number => Date.now() + offsetMs;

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
      return lastMeasurement;
    },
    getReading: () => ({ time: getTime(), measurement: { offsetMs, measuredAt } }),
    waitForMeasurement: () => Promise.allSettled([lastMeasurement]),
  };
}
