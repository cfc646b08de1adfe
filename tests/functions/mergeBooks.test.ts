import { type Book, getReactionId, type Room } from '@inkgrove/domain';

import { SAMPLE_COVER_BASE64 } from '../../dev/fakes/FakeCoverService';
import { awardListEntryStars } from '../../functions/src/reading-list/awardListEntryStars';
import { syncRoomMembership } from '../../functions/src/rooms/syncRoomMembership';
import { readFields, waitUntilFieldsMatch, writeDocument } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { addTypedBook, readBookActions } from '../support/customBooks';
import { createTestEvent } from '../support/events';
import { buildFinishedFields } from '../support/factories';
import { createTestListEntry, readListEntry, updateListEntry } from '../support/listEntries';
import {
  createTestMember,
  createTestMessage,
  createTestRoom,
  readStoredMessages,
  writeCustomBook,
} from '../support/rooms';
import { createStoredUser, readStars, waitUntilStarsEqual } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

async function createBookPair() {
  return { duplicate: await writeCustomBook(), book: await writeCustomBook() };
}

async function mergeBooks(duplicate: Book, book: Book) {
  const moderator = await createTestUser({ isLinked: true, role: 'moderator' });
  await moderator.callFunction('mergeBooks', { duplicateId: duplicate.id, bookId: book.id });
  return moderator;
}

test('an entry follows with its review and own cover, and earns no stars again', async () => {
  const { duplicate, book } = await createBookPair();
  const user = await createTestUser();
  const fields = { ...buildFinishedFields(), review: 'Slow.', ownCoverId: 'cover' };
  await createTestListEntry(user, { book: duplicate, ...fields });
  const cover = { coverId: 'cover', jpegBase64: SAMPLE_COVER_BASE64 };
  await user.callFunction('saveEntryCover', { bookId: duplicate.id, ...cover });
  await waitUntilStarsEqual(user, 6);

  await mergeBooks(duplicate, book);

  const entry = await waitUntil(() => readListEntry(user, book.id));
  await awardListEntryStars(entry.id);
  expect(entry).toMatchObject({ ...fields, book, deletedAt: null });
  expect((await readListEntry(user, duplicate.id))?.deletedAt).not.toBeNull();
  expect(await readFields(`entryCovers/${entry.id}`)).toMatchObject(cover);
  expect(await readStars(user)).toBe(6);
});

test('a reader who listed both books keeps both reviews and both reads', async () => {
  const { duplicate, book } = await createBookPair();
  const user = await createStoredUser();
  const read = { status: 'read', percent: 100 } as const;
  await createTestListEntry(user, { book, ...read, finishedAt: '2024-05-01', review: 'Second.' });
  await createTestListEntry(user, {
    book: duplicate,
    ...read,
    finishedAt: '2020-01-01',
    review: 'First.',
  });

  await mergeBooks(duplicate, book);

  await waitUntilPasses(async () =>
    expect(await readListEntry(user, book.id)).toMatchObject({
      review: 'Second.\n\nFirst.',
      finishedAt: '2024-05-01',
      previousReads: [{ finishedAt: '2020-01-01' }],
    }),
  );
});

test('an entry for the duplicate that arrives after the merge follows too', async () => {
  const { duplicate, book } = await createBookPair();
  await mergeBooks(duplicate, book);
  const user = await createStoredUser();

  await createTestListEntry(user, { book: duplicate, rating: 4 });

  expect(await waitUntil(() => readListEntry(user, book.id))).toMatchObject({ rating: 4 });
});

test('a review that an offline device sends after the merge reaches the moved entry', async () => {
  const { duplicate, book } = await createBookPair();
  const user = await createStoredUser();
  const { id } = await createTestListEntry(user, { book: duplicate, review: 'Draft.' });
  await mergeBooks(duplicate, book);
  const entry = await waitUntil(() => readListEntry(user, book.id));

  await updateListEntry(id, { review: 'Final.' });

  await waitUntilFieldsMatch(`listEntries/${entry.id}`, { review: 'Final.' });
});

test('members, messages and reactions move to one room, and earn no stars again', async () => {
  const { duplicate, book } = await createBookPair();
  const [oldRoom, room] = [await createTestRoom(duplicate), await createTestRoom(book)];
  const member = await createTestMember(oldRoom.id);
  const message = await createTestMessage(oldRoom.id, { author: member, body: 'First.' });
  await createTestMessage(room.id, { body: 'Second.', sentAt: message.sentAt + 1 });
  const reaction = {
    messageId: message.id,
    userId: member.uid,
    type: 'love',
    createdAt: Date.now(),
  };
  await writeDocument(`reactions/${getReactionId(oldRoom.id, message.id, member.uid)}`, {
    ...reaction,
    roomId: oldRoom.id,
  });
  await waitUntilStarsEqual(member, 3);

  await mergeBooks(duplicate, book);

  await waitUntil(() => readFields(`reactions/${getReactionId(room.id, message.id, member.uid)}`));
  await waitUntilFieldsMatch(`rooms/${room.id}`, { memberCount: 1 });
  await syncRoomMembership({ roomId: room.id, userId: member.uid });
  expect(await readStoredMessages(room.id)).toMatchObject([
    { body: 'First.', roomId: room.id, sentAt: message.sentAt },
    { body: 'Second.' },
  ]);
  expect(await readFields(`rooms/${oldRoom.id}`)).toBeNull();
  expect(await readStars(member)).toBe(3);
});

test("the duplicate's messages create the room of a book that had none", async () => {
  const { duplicate, book } = await createBookPair();
  await createTestMessage((await createTestRoom(duplicate)).id);

  await mergeBooks(duplicate, book);

  await waitUntil(() => readFields(`rooms/book-${book.id}`));
  expect(await readStoredMessages(`book-${book.id}`)).toHaveLength(1);
});

test('a meetup follows', async () => {
  const { duplicate, book } = await createBookPair();
  const event = await createTestEvent({ bookId: duplicate.id, book: duplicate });

  await mergeBooks(duplicate, book);

  await waitUntilFieldsMatch(`events/${event.id}`, { bookId: book.id, book });
});

test("the duplicate's id opens the room of the book that stays", async () => {
  const { duplicate, book } = await createBookPair();
  await mergeBooks(duplicate, book);
  const user = await createTestUser();

  const { room } = await user.callFunction<{ room: Room }>('createBookRoom', {
    bookId: duplicate.id,
  });

  expect(room.bookId).toBe(book.id);
});

test('a book cannot be merged into its own duplicate', async () => {
  const { duplicate, book } = await createBookPair();
  await mergeBooks(duplicate, book);

  await expect(mergeBooks(book, duplicate)).rejects.toMatchObject({
    details: { reason: 'invalid_request' },
  });
});

test("the duplicate's photo becomes its creator's own cover", async () => {
  const [creator, book] = await Promise.all([createTestUser(), writeCustomBook()]);
  const cover = { jpegBase64: SAMPLE_COVER_BASE64 };
  const duplicate = await addTypedBook(creator, { cover });

  await mergeBooks(duplicate, book);

  const entry = await waitUntil(() => readListEntry(creator, book.id));
  expect(await readFields(`entryCovers/${entry.id}`)).toMatchObject({
    ...cover,
    coverId: entry.ownCoverId,
  });
});

test('a merge is in the moderation history, and an undo of it is rejected', async () => {
  const { duplicate, book } = await createBookPair();

  const moderator = await mergeBooks(duplicate, book);

  const [action] = await readBookActions(duplicate.id);
  expect(action).toMatchObject({ resolution: 'merge', moderatorId: moderator.id });
  await expect(
    moderator.callFunction('undoModerationAction', { actionId: action?.id }),
  ).rejects.toMatchObject({ details: { reason: 'invalid_request' } });
});

test('only a moderator merges', async () => {
  const { duplicate, book } = await createBookPair();
  const user = await createTestUser();

  await expect(
    user.callFunction('mergeBooks', { duplicateId: duplicate.id, bookId: book.id }),
  ).rejects.toMatchObject({ details: { reason: 'not_moderator' } });
});
