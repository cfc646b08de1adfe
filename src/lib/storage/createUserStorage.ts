import { AppError, type Schema } from '@inkgrove/domain';

import { reportError } from '../reportError';
import type { DeviceStorage } from './DeviceStorage';
import { readStoredValue, removeStoredValues, writeStoredValue } from './storedValues';

export const KEY_PREFIX = 'inkgrove/';

export interface StorageArea {
  /** Returns null when the key is absent or its value is unreadable. */
  read: <Value>(key: string, schema: Schema<Value>) => Promise<Value | null>;
  write: (key: string, value: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
  listKeys: (keyPrefix: string) => Promise<string[]>;
}

export interface UserStorage {
  /** Copies of server data. `write` does not throw for full storage. */
  cache: StorageArea;
  /** What exists only on this device, such as the outbox and drafts. `write` throws `storage_full`. */
  data: StorageArea;
  /** Ignores later writes, so that work in progress at sign-out stores nothing. */
  close: () => void;
}

export function createUserStorage(deviceStorage: DeviceStorage, uid: string): UserStorage {
  const cachePrefix = `${KEY_PREFIX}${uid}/cache/`;
  const dataPrefix = `${KEY_PREFIX}${uid}/data/`;
  const pendingChangesByKey = new Map<string, Promise<void>>();
  let isClosed = false;
  let isCacheEnabled = true;

  // The cache stays off until the next start, so a value split over keys is never partly rewritten.
  async function evictCache(cause: unknown): Promise<void> {
    reportError('deviceStorage.setItem', cause);
    isCacheEnabled = false;
    await removeStoredValues(deviceStorage, (key) => key.startsWith(cachePrefix));
  }

  async function writeCacheValue(key: string, value: unknown): Promise<void> {
    if (isCacheEnabled) {
      await writeStoredValue(deviceStorage, key, value).catch(evictCache);
    }
  }

  async function writeDataValue(key: string, value: unknown): Promise<void> {
    try {
      await writeStoredValue(deviceStorage, key, value);
    } catch (firstError) {
      await evictCache(firstError);
      await writeStoredValue(deviceStorage, key, value).catch((cause: unknown) => {
        throw new AppError('storage_full', `cannot write ${key} after cache eviction`, { cause });
      });
    }
  }

  /** Orders the changes of one key, so that a write repeated after eviction replaces no later one. */
  async function enqueueChange(key: string, applyChange: () => Promise<void>): Promise<void> {
    const applyUnlessClosed = (): Promise<void> => (isClosed ? Promise.resolve() : applyChange());
    const previousChange = pendingChangesByKey.get(key);
    const change =
      previousChange?.then(applyUnlessClosed, applyUnlessClosed) ?? applyUnlessClosed();
    pendingChangesByKey.set(key, change);
    try {
      await change;
    } finally {
      if (pendingChangesByKey.get(key) === change) {
        pendingChangesByKey.delete(key);
      }
    }
  }

  function createArea(areaPrefix: string, writeValue: StorageArea['write']): StorageArea {
    return {
      read: (key, schema) => readStoredValue(deviceStorage, areaPrefix + key, schema),
      write: (key, value) =>
        enqueueChange(areaPrefix + key, () => writeValue(areaPrefix + key, value)),
      remove: (key) =>
        enqueueChange(areaPrefix + key, () => deviceStorage.multiRemove([areaPrefix + key])),
      listKeys: async (keyPrefix) =>
        (await deviceStorage.getAllKeys())
          .filter((key) => key.startsWith(areaPrefix + keyPrefix))
          .map((key) => key.slice(areaPrefix.length)),
    };
  }

  return {
    cache: createArea(cachePrefix, writeCacheValue),
    data: createArea(dataPrefix, writeDataValue),
    close: () => {
      isClosed = true;
    },
  };
}
