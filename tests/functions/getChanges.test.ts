import '../support/separateProject';

import { Timestamp } from 'firebase-admin/firestore';

import { getChanges } from '../../functions/src/sync/getChanges';
import { adminFirestore } from '../support/admin';
import { createTestListEntry } from '../support/listEntries';
import { runCallable } from '../support/runCallable';
import { createStoredUser } from '../support/users';

function fetchPage(user: { id: string }, collectionId: string, cursor: object | null = null) {
  return runCallable(getChanges, user, { collectionId, cursor });
}

test('a page holds only the caller’s documents, tombstones included', async () => {
  const [user, otherUser] = await Promise.all([createStoredUser(), createStoredUser()]);
  const { id } = await createTestListEntry(user, { deletedAt: 5000 });
  await createTestListEntry(otherUser);

  expect(await fetchPage(user, 'listEntries')).toMatchObject({
    documents: [{ id, deletedAt: 5000 }],
  });
});

test('a cursor separates two writes of one millisecond', async () => {
  const user = await createStoredUser();
  const writeMarks = (id: string, nanoseconds: number) =>
    adminFirestore
      .doc(`bookMarks/${id}`)
      .set({ userId: user.uid, syncedAt: new Timestamp(1_800_000_000, nanoseconds) });
  await Promise.all([writeMarks('first', 123_000), writeMarks('second', 124_000)]);

  const page = await fetchPage(user, 'bookMarks', { id: 'first', syncedAt: 1_800_000_000_000.123 });

  expect(page).toMatchObject({ documents: [{ id: 'second', syncedAt: 1_800_000_000_000.124 }] });
});

test('a collection that is not synced is rejected', async () => {
  await expect(fetchPage(await createStoredUser(), 'emailAccounts')).rejects.toMatchObject({
    details: { reason: 'invalid_request' },
  });
});

test('a deleted user reads nothing', async () => {
  await expect(fetchPage({ id: 'deleted' }, 'listEntries')).rejects.toMatchObject({
    details: { reason: 'account_deleted' },
  });
});
