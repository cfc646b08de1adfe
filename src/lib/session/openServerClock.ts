import { getServerTimeContract } from '@inkgrove/domain';
import { z } from 'zod';

import { callFunction } from '../firebase/callFunction';
import type { FirebaseClient } from '../firebase/FirebaseClient';
import type { StorageArea } from '../storage/createUserStorage';

const OFFSET_KEY = 'clockOffsetMs';

export interface ServerClock {
  /** Epoch milliseconds: the device's time plus the last measured offset. */
  getTime: () => number;
  /** Measures the offset with one call to the server. */
  synchronize: () => Promise<void>;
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
  return {
    getTime: () => Date.now() + offsetMs,
    synchronize: async () => {
      const sentAt = Date.now();
      const { serverTime } = await callFunction(firebase, getServerTimeContract, {});
      offsetMs = calculateClockOffsetMs(sentAt, serverTime, Date.now());
      await cache.write(OFFSET_KEY, offsetMs);
    },
  };
}
