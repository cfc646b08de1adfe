import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { DeviceStorage } from '@/lib/storage/DeviceStorage';
import { readStoredUid } from '@/lib/storage/storedUid';

/**
 * Firebase Auth removes its stored credential when its start-up request gets a server error, which
 * would lose an anonymous account. This keeps the credential for the next start while the user's
 * data is on the device. A sign-out removes that data first.
 */
export function createAuthPersistence(deviceStorage: DeviceStorage): Persistence {
  return getReactNativePersistence({
    getItem: (key) => deviceStorage.getItem(key),
    setItem: (key, value) => deviceStorage.setItem(key, value),
    removeItem: async (key) => {
      if ((await readStoredUid(deviceStorage)) === null) {
        await deviceStorage.multiRemove([key]);
      }
    },
  });
}
