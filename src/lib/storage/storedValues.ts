import type { Schema } from '@inkgrove/domain';
import { z } from 'zod';

import { reportError } from '../reportError';
import type { DeviceStorage } from './DeviceStorage';

/** Stored with every value. Raising it requires a migration from the previous version here. */
const DEVICE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(DEVICE_FORMAT_VERSION), value: z.unknown() });

/** Returns null when the key is absent. An unreadable value is reported and treated as absent. */
export async function readStoredValue<Value>(
  deviceStorage: DeviceStorage,
  key: string,
  schema: Schema<Value>,
): Promise<Value | null> {
  try {
    const text = await deviceStorage.getItem(key);
    return text === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch (error) {
    reportError(`readStoredValue(${key})`, error);
    return null;
  }
}

export function writeStoredValue(
  deviceStorage: DeviceStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return deviceStorage.setItem(key, JSON.stringify({ version: DEVICE_FORMAT_VERSION, value }));
}

export async function removeStoredValues(
  deviceStorage: DeviceStorage,
  shouldRemove: (key: string) => boolean,
): Promise<void> {
  const keys = (await deviceStorage.getAllKeys()).filter(shouldRemove);
  if (keys.length > 0) {
    await deviceStorage.multiRemove(keys);
  }
}
