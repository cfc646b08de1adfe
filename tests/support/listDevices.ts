import { getReadingListStore } from '@/features/reading-list/store';

import type { TestDevice } from './openTestDevice';
import { waitUntil } from './waitUntil';

export function getListState(device: TestDevice) {
  return getReadingListStore(device.session).getState();
}

/** Resolves to the list's state once the device cache is in memory. */
export async function waitUntilListLoaded(device: TestDevice) {
  await waitUntil(() => getListState(device).isLoaded, { intervalMs: 5 });
  return getListState(device);
}

/** Resolves to the list's state once the outbox is empty and the listener has caught up. */
export async function waitUntilListSynced(device: TestDevice) {
  await waitUntil(
    () =>
      getListState(device).isSynced &&
      device.session.outbox.store.getState().operations.length === 0,
    { intervalMs: 10 },
  );
  return getListState(device);
}
