import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@inkgrove/domain';

import { toastStore } from '@/components/toasts';
import { findExistingBook } from '@/features/book-search/findExistingBook';
import { addCustomBook, getCustomBookQueue } from '@/features/book-search/store';
import { fetchCustomBook, searchCustomBooks } from '@/features/books/api';
import { getReadingListStore } from '@/features/reading-list/store';

import { SAMPLE_COVER_BASE64 } from '../../dev/fakes/FakeCoverService';
import { adminFirestore, readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestCustomBook } from '../support/customBooks';
import { createUniqueId } from '../support/factories';
import { openTestDevice } from '../support/openTestDevice';
import { waitUntil } from '../support/waitUntil';

function buildDraft() {
  return {
    id: randomUUID(),
    title: 'Salt',
    author: 'Ana Reyes',
    year: null,
    totalPages: null,
    coverBase64: SAMPLE_COVER_BASE64,
  };
}

async function addCustomBookOffline() {
  const device = await openTestDevice(await createTestUser());
  const draft = buildDraft();
  device.connectivity.setOnline(false);
  await addCustomBook(device.session, draft);
  return { device, draft };
}

test('a book added offline is uploaded with its cover after a restart', async () => {
  const { device, draft } = await addCustomBookOffline();

  await device.restart();
  getCustomBookQueue(device.session);
  device.connectivity.setOnline(true);

  expect(await waitUntil(() => readFields(`bookCovers/${draft.id}`))).toEqual({
    jpegBase64: SAMPLE_COVER_BASE64,
  });
});

test('a queued cover is in a file and not in the outbox', async () => {
  const { device, draft } = await addCustomBookOffline();

  expect(await device.covers.readCover(draft.id)).toBe(SAMPLE_COVER_BASE64);
  expect(JSON.stringify(device.session.outbox.store.getState())).not.toContain(SAMPLE_COVER_BASE64);
});

test('a book that is still queued counts as an existing match', async () => {
  const { device, draft } = await addCustomBookOffline();

  const book = await findExistingBook(device.session, null, { title: 'SALT', author: 'ana reyes' });

  expect(book?.id).toBe(draft.id);
});

test('a rejected book leaves the list with its cover, and its reason is shown', async () => {
  const device = await openTestDevice(
    await createTestUser({ suspendedUntil: Date.now() + DAY_MS }),
  );

  await addCustomBook(device.session, buildDraft());

  await waitUntil(() => {
    expect(getReadingListStore(device.session).getState().entries).toEqual([]);
    expect(device.covers.savedCovers.size).toBe(0);
    expect(toastStore.getState().toasts).toMatchObject([
      { detail: 'You can’t post while your account is suspended.' },
    ]);
  });
});

test("another reader's book is found by folded prefixes of its title and author", async () => {
  const author = createUniqueId('Ali');
  const { bookId } = await createTestCustomBook({ title: 'Kürk Mantolu Kedi', author });
  await createTestCustomBook({ title: 'Other Title', author });
  const { session } = await openTestDevice(await createTestUser());

  expect(await searchCustomBooks(session, `kurk mant ${author}`)).toMatchObject([{ id: bookId }]);
});

test('a hidden book is neither found nor fetched', async () => {
  const { bookId, title } = await createTestCustomBook();
  const { session } = await openTestDevice(await createTestUser());

  await adminFirestore.doc(`books/${bookId}`).update({ hidden: true });

  expect(await searchCustomBooks(session, title)).toEqual([]);
  expect(await fetchCustomBook(session, bookId)).toBe('hidden');
});
