import { DAY_MS } from '@inkgrove/domain';

import { dismissAllToasts, toastStore } from '@/components/toasts';
import { getReadingListStore, type ReadingListState } from '@/features/reading-list/store';

import { adminFirestore } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildBook, buildListEntry } from '../support/factories';
import {
  getListState,
  openOfflineDevice,
  reconnectDevice,
  setPage,
  waitUntilListLoaded,
  waitUntilListSynced,
} from '../support/listDevices';
import { createTestListEntry, readListEntry, writeListEntries } from '../support/listEntries';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

afterEach(() => {
  dismissAllToasts();
  jest.restoreAllMocks();
});

function readFirstListState(device: TestDevice) {
  return new Promise<ReadingListState>((resolve) =>
    getReadingListStore(device.session).subscribe(resolve),
  );
}

test('an offline edit survives a restart and reaches the server', async () => {
  const user = await createTestUser();
  const { bookId } = await createTestListEntry(user);
  const device = await openOfflineDevice(user);

  await setPage(device, bookId, 150);
  await device.restart();

  expect((await waitUntilListLoaded(device)).entries).toMatchObject([{ currentPage: 150 }]);
  await reconnectDevice(device);
  expect(await readListEntry(user, bookId)).toMatchObject({ currentPage: 150, percent: 50 });
});

test('offline page steps coalesce into one operation', async () => {
  const user = await createTestUser();
  const { bookId } = await createTestListEntry(user, { status: 'reading' });
  const device = await openOfflineDevice(user);

  await setPage(device, bookId, 10);
  await setPage(device, bookId, 20);

  expect(device.session.outbox.store.getState().operations).toHaveLength(1);
});

test('moving the last book out of the selected segment clears the selection', async () => {
  const device = await openOfflineDevice(await createTestUser());
  const book = buildBook();
  await getListState(device).addBook(book);

  await setPage(device, book.id, 10);

  expect(getListState(device).selectedStatus).toBeNull();
});

test('a stale edit takes the server copy without an error', async () => {
  const user = await createTestUser();
  const entry = await createTestListEntry(user);
  const device = await openOfflineDevice(user);
  await setPage(device, entry.bookId, 10);
  await writeListEntries([{ ...entry, currentPage: 99, updatedAt: Date.now() + 1000 }]);

  const list = await reconnectDevice(device);

  expect(list).toMatchObject({ entries: [{ currentPage: 99 }] });
  expect(toastStore.getState().toasts).toEqual([]);
});

test('a later edit from a second device does not restore a removed entry', async () => {
  const user = await createTestUser();
  const entry = await createTestListEntry(user);
  const device = await openOfflineDevice(user);
  await writeListEntries([{ ...entry, deletedAt: Date.now(), updatedAt: Date.now() }]);

  await setPage(device, entry.bookId, 10);

  expect((await reconnectDevice(device)).entries).toEqual([]);
});

test('adding a book that another device added keeps that entry', async () => {
  const user = await createTestUser();
  const device = await openOfflineDevice(user);
  const entry = await createTestListEntry(user, { status: 'read', review: 'A favourite.' });

  await getListState(device).addBook(entry.book);
  await reconnectDevice(device);

  expect(await readListEntry(user, entry.bookId)).toMatchObject({
    status: 'read',
    review: 'A favourite.',
  });
});

describe('a review that the server refuses', () => {
  async function sendRefusedReview() {
    const user = await createTestUser({ suspendedUntil: Date.now() + DAY_MS });
    const { bookId } = await createTestListEntry(user, { book: buildBook({ title: 'Kindred' }) });
    const device = await openOfflineDevice(user);
    await getListState(device).editEntry(bookId, () => ({ review: 'Unpublishable.' }));
    await setPage(device, bookId, 150);
    device.connectivity.setOnline(true);
    const failedOperation = await waitUntil(
      () =>
        device.session.outbox.store
          .getState()
          .operations.find(({ failureReason }) => failureReason !== null) ?? null,
    );
    return { user, bookId, device, failedOperation };
  }

  test('rolls back with its reason', async () => {
    const { device } = await sendRefusedReview();

    expect(getListState(device).entries).toMatchObject([{ review: null }]);
    expect(await waitUntil(() => toastStore.getState().toasts[0] ?? null)).toMatchObject({
      message: 'Your change to Kindred wasn’t saved',
      detail: 'You can’t post while your account is suspended.',
    });
  });

  test('lets a later edit of the entry pass', async () => {
    const { user, bookId } = await sendRefusedReview();

    await waitUntilPasses(async () =>
      expect(await readListEntry(user, bookId)).toMatchObject({ currentPage: 150, review: null }),
    );
  });

  test('is kept, and reaches the server on a retry', async () => {
    const { user, bookId, device, failedOperation } = await sendRefusedReview();
    await adminFirestore.doc(`users/${user.uid}`).update({ suspendedUntil: null });

    await device.session.outbox.retryFailedOperation(failedOperation);

    await waitUntilListSynced(device);
    expect(await readListEntry(user, bookId)).toMatchObject({ review: 'Unpublishable.' });
  });
});

test('adding a removed book again brings back its review, rating and dates', async () => {
  const user = await createTestUser();
  const history = {
    status: 'read',
    finishedAt: '2025-05-20',
    rating: 4,
    review: 'A favourite.',
  } as const;
  const { book } = await createTestListEntry(user, history);
  const device = await openOfflineDevice(user);
  await getListState(device).removeEntry(book.id);

  await getListState(device).addBook(book);

  await reconnectDevice(device);
  expect(await readListEntry(user, book.id)).toMatchObject({ ...history, deletedAt: null });
});

test('an erased book is added again empty', async () => {
  const user = await createTestUser();
  const { book } = await createTestListEntry(user, {
    status: 'read',
    rating: 4,
    review: 'A favourite.',
  });
  const device = await openOfflineDevice(user);
  await getListState(device).eraseEntry(book.id);

  await getListState(device).addBook(book);

  await reconnectDevice(device);
  expect(await readListEntry(user, book.id)).toMatchObject({
    status: 'want',
    rating: null,
    review: null,
  });
});

test('an edit that cannot be stored is rejected and not shown', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const device = await openOfflineDevice(await createTestUser());
  device.deviceStorage.capacity = 0;

  await expect(getListState(device).addBook(buildBook())).rejects.toMatchObject({
    reason: 'storage_full',
  });
  expect(getListState(device).entries).toEqual([]);
});

test('a document that fails its schema does not hide the others', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const user = await createTestUser();
  const invalidEntry = await createTestListEntry(user, { percent: 500 });
  const { bookId } = await createTestListEntry(user);

  const list = await waitUntilListSynced(await openTestDevice(user));

  await adminFirestore.doc(`listEntries/${invalidEntry.id}`).delete();
  expect(list.entries).toMatchObject([{ bookId }]);
});

test('a warm start reads only documents written since the last sync', async () => {
  const user = await createTestUser();
  const oldEntry = await createTestListEntry(user, { rating: 3 });
  const oldEntryReference = adminFirestore.doc(`listEntries/${oldEntry.id}`);
  await oldEntryReference.update({ syncedAt: new Date(Date.now() - DAY_MS) });
  const device = await openOfflineDevice(user);
  // Without a new syncedAt, only a repeated read would see this change.
  await oldEntryReference.update({ rating: 1, updatedAt: new Date() });
  await createTestListEntry(user, { rating: 5 });

  await device.restart();

  expect((await reconnectDevice(device)).entries).toMatchObject([{ rating: 3 }, { rating: 5 }]);
});

test('a cold start offline has the counts and first rows before the whole list', async () => {
  const user = await createTestUser();
  await writeListEntries(
    Array.from({ length: 9 }, () =>
      buildListEntry({ userId: user.uid, status: 'read', isImported: true }),
    ),
  );
  const device = await openOfflineDevice(user);
  await device.restart();

  const firstState = await readFirstListState(device);

  expect(firstState).toMatchObject({
    isLoaded: false,
    preview: { sections: { read: { count: 9 } } },
  });
  expect(firstState.preview?.sections.read.entries).toHaveLength(8);
});

test('the sort order survives a restart and orders the preview', async () => {
  const user = await createTestUser();
  await createTestListEntry(user, { book: buildBook({ title: 'Beloved' }), addedAt: 1 });
  await createTestListEntry(user, { book: buildBook({ title: 'Kindred' }), addedAt: 2 });
  const device = await openOfflineDevice(user);

  getListState(device).selectSortOrder('title');
  await device.restart();

  const { sortOrder, preview } = await readFirstListState(device);
  expect(sortOrder).toBe('title');
  expect(preview?.sections.want.entries).toMatchObject([
    { book: { title: 'Beloved' } },
    { book: { title: 'Kindred' } },
  ]);
});
