import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MESSAGE_TOMBSTONE_FIELDS, type User } from '@inkgrove/domain';
import { doc, getDoc, updateDoc } from 'firebase/firestore';

import { awardListEntryStars } from '../../functions/src/reading-list/awardListEntryStars';
import { readFields, writeDocument } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent, listParticipantIds } from '../support/events';
import { buildBook, createUniqueId } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { addRoomMember, createTestMessage, createTestRoom } from '../support/rooms';
import { createCodeSubmission, createIncorrectCode, getTokenUid } from '../support/signInCodes';
import { createTestBlock } from '../support/social';

async function createConflict(sourceFields: Partial<User> = {}, targetFields: Partial<User> = {}) {
  const [source, target] = await Promise.all([
    createTestUser(sourceFields),
    createTestUser({ isLinked: true, ...targetFields }),
  ]);
  const submission = await createCodeSubmission(target.email);
  await source.callFunction('verifyCode', submission);
  const mergeAccount = (options: { shouldKeepBooksPrivate?: boolean } = {}) =>
    source.callFunction<{ token: string }>('mergeAccount', { ...submission, ...options });
  return { source, target, submission, mergeAccount };
}

test('mergeAccount copies the list and signs in without a second code', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const { bookId } = await createTestListEntry(source, {
    status: 'reading',
    currentPage: 150,
    percent: 50,
  });

  const { token } = await mergeAccount();

  expect(getTokenUid(token)).toBe(target.uid);
  expect(await readFields(`listEntries/${target.uid}_${bookId}`)).toMatchObject({
    userId: target.uid,
    status: 'reading',
    currentPage: 150,
  });
  expect(await readFields(`publicProfiles/${target.uid}`)).toMatchObject({ readingCount: 1 });
});

test('mergeAccount moves no stars, and the copied entries earn none', async () => {
  const { source, target, mergeAccount } = await createConflict({ stars: 40 }, { stars: 3 });
  const { bookId } = await createTestListEntry(source, { status: 'read' });

  await mergeAccount();
  await awardListEntryStars(`${target.uid}_${bookId}`);

  expect(await readFields(`users/${target.uid}`)).toMatchObject({ stars: 3 });
});

test('mergeAccount keeps the target’s entry for a book on both lists', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const book = buildBook();
  await createTestListEntry(source, { book, status: 'want' });
  const { id } = await createTestListEntry(target, { book, status: 'read', rating: 4.5 });

  await mergeAccount();

  expect(await readFields(`listEntries/${id}`)).toMatchObject({ status: 'read', rating: 4.5 });
});

test('mergeAccount brings the rating and review of a book on both lists, and earns no stars', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const review = { rating: 4, review: 'Slow, then wonderful.' };
  const { book } = await createTestListEntry(source, { status: 'read', ...review });
  const { id } = await createTestListEntry(target, { book, status: 'want' });

  await mergeAccount();
  await awardListEntryStars(id);

  expect(await readFields(`listEntries/${id}`)).toMatchObject({ status: 'read', ...review });
  expect(await readFields(`starEvents/${target.uid}_finish_book_${book.id}`)).toBeNull();
});

test.each([
  ['private', 'followers', undefined, true],
  ['followers', 'public', undefined, true],
  ['followers', 'followers', undefined, false],
  ['private', 'public', false, false],
] as const)(
  'merging a %s list into a %s one with shouldKeepBooksPrivate %s gives isPrivate %s',
  async (sourceVisibility, targetVisibility, shouldKeepBooksPrivate, isPrivate) => {
    const { source, target, mergeAccount } = await createConflict(
      { listVisibility: sourceVisibility },
      { listVisibility: targetVisibility },
    );
    const { bookId } = await createTestListEntry(source);

    await mergeAccount(shouldKeepBooksPrivate === undefined ? {} : { shouldKeepBooksPrivate });

    expect(await readFields(`listEntries/${target.uid}_${bookId}`)).toMatchObject({ isPrivate });
  },
);

test('a review that is merged into a suspended account is not readable by others', async () => {
  const { source, target, mergeAccount } = await createConflict(
    {},
    { listVisibility: 'public', suspendedUntil: Date.now() + DAY_MS },
  );
  const { bookId } = await createTestListEntry(source, { status: 'read', review: 'An insult' });
  const otherUser = await createTestUser();

  await mergeAccount({ shouldKeepBooksPrivate: false });

  const readPromise = getDoc(doc(otherUser.firestore, `listEntries/${target.uid}_${bookId}`));
  await expect(readPromise).rejects.toMatchObject({ code: 'permission-denied' });
});

test('mergeAccount copies the reader’s own cover photo', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const { id, bookId } = await createTestListEntry(source, { ownCoverId: 'photo1' });
  await writeDocument(`entryCovers/${id}`, { userId: source.uid, coverId: 'photo1' });

  await mergeAccount();

  expect(await readFields(`entryCovers/${target.uid}_${bookId}`)).toEqual({
    userId: target.uid,
    coverId: 'photo1',
  });
});

test('after a merge, the target can delete a message of the source', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const room = await createTestRoom();
  const message = await createTestMessage(room.id, { authorId: source.uid });
  const path = `rooms/${room.id}/messages/${message.id}`;
  await mergeAccount();

  await updateDoc(doc(target.firestore, path), MESSAGE_TOMBSTONE_FIELDS);

  expect(await readFields(path)).toMatchObject({ authorHandle: target.handle, isDeleted: true });
});

test('a reader who blocked the source has blocked the target after a merge', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const blocker = await createTestUser();
  await createTestBlock(blocker, source);

  await mergeAccount();

  expect(await readFields(`blocks/${blocker.uid}_${target.uid}`)).toMatchObject({
    blockedId: target.uid,
  });
  expect(await readFields(`blocks/${blocker.uid}_${source.uid}`)).toBeNull();
});

test('mergeAccount replaces a tombstone on the target’s list', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const { book } = await createTestListEntry(source);
  const { id } = await createTestListEntry(target, { book, deletedAt: Date.now() });

  await mergeAccount();

  expect(await readFields(`listEntries/${id}`)).toMatchObject({ deletedAt: null });
});

test('mergeAccount skips an entry that the source removed', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const { bookId } = await createTestListEntry(source, { deletedAt: Date.now() });

  await mergeAccount();

  expect(await readFields(`listEntries/${target.uid}_${bookId}`)).toBeNull();
});

test('mergeAccount copies the source’s blocks', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const blockedUser = await createTestUser();
  await createTestBlock(source, blockedUser);

  await mergeAccount();

  expect(await readFields(`blocks/${target.uid}_${blockedUser.uid}`)).toMatchObject({
    blockerId: target.uid,
    blockedId: blockedUser.uid,
  });
});

test('mergeAccount releases the source’s seats', async () => {
  const { source, mergeAccount } = await createConflict();
  const event = await createTestEvent({ attendees: [source] });

  await mergeAccount();

  expect(await listParticipantIds('attendances', event.id)).toEqual([]);
});

test.each([
  ['has ended', -HOUR_MS],
  ['is under way', HOUR_MS],
])('mergeAccount keeps the seat at a meetup that %s', async (_description, remainingMs) => {
  const { source, mergeAccount } = await createConflict();
  const endsAt = Date.now() + remainingMs;
  const event = await createTestEvent({
    attendees: [source],
    startsAt: endsAt - 2 * HOUR_MS,
    endsAt,
  });

  await mergeAccount();

  expect(await readFields(`events/${event.id}`)).toMatchObject({ attendeeCount: 1 });
});

test('mergeAccount ends the source’s room memberships', async () => {
  const { source, mergeAccount } = await createConflict();
  const roomId = createUniqueId('room');
  await addRoomMember(roomId, source.uid);

  await mergeAccount();

  expect(await readFields(`roomMembers/${roomId}_${source.uid}`)).toBeNull();
});

test('mergeAccount erases the source’s location', async () => {
  const { source, mergeAccount } = await createConflict({
    locationEnabled: true,
    approxLat: 41.01,
    approxLng: 28.98,
  });

  await mergeAccount();

  expect(await readFields(`users/${source.uid}`)).toMatchObject({
    locationEnabled: false,
    approxLat: null,
    approxLng: null,
  });
});

test('mergeAccount records the target on the source, for a later deletion', async () => {
  const { source, target, mergeAccount } = await createConflict();

  await mergeAccount();

  expect(await readFields(`users/${source.uid}`)).toMatchObject({ mergedIntoId: target.uid });
});

test.each([
  ['carries an active suspension over', 3, -1],
  ['keeps the target’s longer suspension', 1, 3],
])('mergeAccount %s', async (_description, sourceDayCount, targetDayCount) => {
  const now = Date.now();
  const { target, mergeAccount } = await createConflict(
    { suspendedUntil: now + sourceDayCount * DAY_MS },
    { suspendedUntil: now + targetDayCount * DAY_MS },
  );

  await mergeAccount();

  expect((await readFields(`users/${target.uid}`))?.suspendedUntil.toMillis()).toBe(
    now + 3 * DAY_MS,
  );
});

test('mergeAccount succeeds again after a lost response', async () => {
  const { target, mergeAccount } = await createConflict();
  await mergeAccount();

  expect(getTokenUid((await mergeAccount()).token)).toBe(target.uid);
});

test('mergeAccount rejects a submission that another user verified', async () => {
  const { submission } = await createConflict();
  const otherUser = await createTestUser();

  await expect(otherUser.callFunction('mergeAccount', submission)).rejects.toMatchObject({
    details: { reason: 'code_expired' },
  });
});

test('mergeAccount rejects an incorrect code', async () => {
  const [source, target] = await Promise.all([
    createTestUser(),
    createTestUser({ isLinked: true }),
  ]);
  const { email, code } = await createCodeSubmission(target.email);

  const mergePromise = source.callFunction('mergeAccount', {
    email,
    code: createIncorrectCode(code),
    requestId: randomUUID(),
  });

  await expect(mergePromise).rejects.toMatchObject({ details: { reason: 'code_incorrect' } });
});

test('mergeAccount rejects a linked caller', async () => {
  const [source, target] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser({ isLinked: true }),
  ]);

  const mergePromise = source.callFunction(
    'mergeAccount',
    await createCodeSubmission(target.email),
  );

  await expect(mergePromise).rejects.toMatchObject({
    details: { reason: 'account_already_linked' },
  });
});
