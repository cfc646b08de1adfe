import { z } from 'zod';

import { KEY_PREFIX } from './createUserStorage';
import type { DeviceStorage } from './DeviceStorage';
import { readStoredValue, writeStoredValue } from './storedValues';

const STORED_UID_KEY = `${KEY_PREFIX}uid`;

/** Returns the uid whose data is on the device, or null. */
export function readStoredUid(deviceStorage: DeviceStorage): Promise<string | null> {
  return readStoredValue(deviceStorage, STORED_UID_KEY, z.string());
}

export function writeStoredUid(deviceStorage: DeviceStorage, uid: string): Promise<void> {
  return writeStoredValue(deviceStorage, STORED_UID_KEY, uid);
}
