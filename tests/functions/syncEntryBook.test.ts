import { syncEntryBook } from '../../functions/src/reading-list/syncEntryBook';
import { adminFirestore, waitUntilFieldsMatch, writeDocument } from '../support/admin';
import { buildBook, buildStartedFields, createUniqueId } from '../support/factories';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { createTestMember, createTestMessage, createTestRoom } from '../support/rooms';
import { createFollowedActor, waitUntilFeedMatches } from '../support/social';
import { createStoredUser, listStarEvents, waitUntilStarsEqual } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

const REDACTED_FIELDS = { title: 'Hidden book', author: 'Removed by a moderator', hasCover: false };

async function createCustomBook({ hidden }: { hidden: boolean }) {
  const book = buildBook({ source: 'custom', hasCover: true });
  await writeDocument(`books/${book.id}`, {
    ...book,
    createdBy: createUniqueId('user'),
    createdAt: Date.now(),
    hidden,
  });
  return { book, redactedBook: { ...book, ...REDACTED_FIELDS } };
}

function setBookHidden(bookId: string, hidden: boolean) {
  return adminFirestore.doc(`books/${bookId}`).update({ hidden });
}

test('hiding a custom book redacts it in the feed of a follower of its reader', async () => {
  const { book, redactedBook } = await createCustomBook({ hidden: false });
  const { actor, follower } = await createFollowedActor();
  await createTestListEntry(actor, { book, ...buildStartedFields() });
  await waitUntilFeedMatches(follower, [{ book }]);

  await setBookHidden(book.id, true);

  await waitUntilFeedMatches(follower, [{ book: redactedBook }]);
});

test('an entry that is added after its book was hidden is redacted', async () => {
  const { book, redactedBook } = await createCustomBook({ hidden: true });

  const entry = await createTestListEntry(await createStoredUser(), { book });

  await waitUntilFieldsMatch(`listEntries/${entry.id}`, { book: redactedBook });
});

test('restoring a custom book restores it in an entry', async () => {
  const { book, redactedBook } = await createCustomBook({ hidden: true });
  const entry = await createTestListEntry(await createStoredUser(), { book: redactedBook });

  await setBookHidden(book.id, false);

  await waitUntilFieldsMatch(`listEntries/${entry.id}`, { book });
});

test('syncEntryBook does not write an entry whose copy is current', async () => {
  const { book } = await createCustomBook({ hidden: false });
  const user = await createStoredUser();
  const entry = await createTestListEntry(user, { book });
  const expectedEntry = await readListEntry(user, book.id);

  await syncEntryBook(entry.id);

  expect(await readListEntry(user, book.id)).toEqual(expectedEntry);
});

test('a hidden title leaves the star history, for the entry, the room and its messages', async () => {
  const { book } = await createCustomBook({ hidden: false });
  const room = await createTestRoom(book);
  const user = await createTestMember(room.id);
  await createTestListEntry(user, { book });
  await createTestMessage(room.id, { author: user });
  await waitUntilStarsEqual(user, 4);

  await setBookHidden(book.id, true);

  await waitUntilPasses(async () =>
    expect(await listStarEvents(user.uid)).toMatchObject([
      { targetTitle: 'Hidden book' },
      { targetTitle: 'Hidden book' },
      { targetTitle: 'Hidden book' },
    ]),
  );
});
