import { randomUUID } from 'node:crypto';

import { DAY_MS, type User } from '@inkgrove/domain';

import { awardListEntryStars } from '../../functions/src/reading-list/awardListEntryStars';
import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent, listParticipantIds } from '../support/events';
import { buildBook, createUniqueId } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { addRoomMember } from '../support/rooms';
import { createCodeSubmission, createIncorrectCode, getTokenUid } from '../support/signInCodes';
import { createTestBlock } from '../support/social';

async function createConflict(sourceFields: Partial<User> = {}, targetFields: Partial<User> = {}) {
  const [source, target] = await Promise.all([
    createTestUser(sourceFields),
    createTestUser({ isLinked: true, ...targetFields }),
  ]);
  const submission = await createCodeSubmission(target.email);
  await source.callFunction('verifyCode', submission);
  const mergeAccount = () => source.callFunction<{ token: string }>('mergeAccount', submission);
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
