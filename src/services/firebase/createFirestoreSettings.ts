import {
  type FirestoreSettings,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';

/**
 * By default the SDK keeps up to 40 MB of documents that no listener needs, and scans them for each
 * new query and each garbage collection. The app has its own cache and never reads that one.
 */
export function createFirestoreSettings(): FirestoreSettings {
  return { localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }) };
}
