import '../support/separateProject';

import { getBookRoomId, getEventRoomId, type ReaderSuggestion } from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { syncPublicList } from '../../functions/src/reviews/publicEntries';
import { suggestReaders } from '../../functions/src/social/suggestReaders';
import { migration } from '../../scripts/migrate/migrations/063-add-handle-search-keys';
import { runMigrations } from '../../scripts/migrate/runMigrations';
import { adminFirestore, readFields } from '../support/admin';
import { buildBook, createUniqueId } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { createReviewer } from '../support/reviews';
import { createTestMessage } from '../support/rooms';
import { runCallable } from '../support/runCallable';
import { createTestBlock, createTestFollow } from '../support/social';
import { createStoredUser } from '../support/users';

async function listSuggestions(user: { id: string }, bookIds: string[], roomIds: string[] = []) {
  const response = await runCallable(suggestReaders, user, { bookIds, roomIds });
  return (response as { suggestions: ReaderSuggestion[] }).suggestions;
}

test('the reader with more books in common comes first', async () => {
  const [firstBook, secondBook] = [buildBook(), buildBook()];
  const closeReader = await createReviewer({ book: firstBook });
  await createTestListEntry(closeReader, { book: secondBook });
  await syncPublicList(closeReader.id);
  const otherReader = await createReviewer({ book: firstBook });

  const suggestions = await listSuggestions(await createStoredUser(), [
    firstBook.id,
    secondBook.id,
  ]);

  expect(suggestions.slice(0, 2)).toMatchObject([
    { profile: { id: closeReader.id }, commonBookCount: 2 },
    { profile: { id: otherReader.id }, commonBookCount: 1, entries: [{ book: firstBook }] },
  ]);
});

test('leaves out the user, followees, both sides of a block and lists that are not public', async () => {
  const book = buildBook();
  const user = await createReviewer({ book });
  await createTestFollow(user, await createReviewer({ book }));
  await createTestBlock(user, await createReviewer({ book }));
  await createTestBlock(await createReviewer({ book }), user);
  await createReviewer({ book }, { listVisibility: 'followers' });
  await createReviewer({ book, isPrivate: true });

  const suggestions = await listSuggestions(user, [book.id]);

  expect(suggestions.filter(({ commonBookCount }) => commonBookCount > 0)).toEqual([]);
});

test('names a public room in which the reader writes, and never a member-only one', async () => {
  const roomIds = [getEventRoomId(createUniqueId('event')), getBookRoomId(createUniqueId('book'))];
  const author = await createReviewer({});
  await Promise.all(roomIds.map((roomId) => createTestMessage(roomId, { author })));

  const [suggestion] = await listSuggestions(await createStoredUser(), [], roomIds);

  expect(suggestion).toMatchObject({ profile: { id: author.id }, roomId: roomIds[1] });
});

test('a user without books or rooms is offered the newest public list', async () => {
  const { id, entry } = await createReviewer({});

  const [suggestion] = await listSuggestions(await createStoredUser(), []);

  expect(suggestion).toMatchObject({ profile: { id }, entries: [{ bookId: entry.bookId }] });
});

test('the migration makes a format version 1 profile searchable by its words', async () => {
  const { id } = await createStoredUser({ isLinked: true, handle: 'bob.bookworm' });
  await adminFirestore
    .doc(`publicProfiles/${id}`)
    .update({ handleSearchKeys: FieldValue.delete() });

  await runMigrations([migration], () => undefined);

  expect((await readFields(`publicProfiles/${id}`))?.handleSearchKeys).toContain('bookworm');
});
