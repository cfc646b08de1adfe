import { changeProgress } from '@inkgrove/domain';

import { getReadingListStore } from '@/features/reading-list/store';

import { openTestDevice, type TestDevice } from './openTestDevice';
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

/** Returns a device that has synced the user's list and then lost its connection. */
export async function openOfflineDevice(user: { uid: string }) {
  const device = await openTestDevice(user);
  await Promise.all([waitUntilListSynced(device), device.session.clock.waitForMeasurement()]);
  device.connectivity.setOnline(false);
  return device;
}

export function reconnectDevice(device: TestDevice) {
  device.connectivity.setOnline(true);
  return waitUntilListSynced(device);
}

export function setPage(device: TestDevice, bookId: string, value: number) {
  return getListState(device).editEntry(bookId, (entry, today) =>
    changeProgress(entry, { unit: 'pages', value }, today),
  );
}
