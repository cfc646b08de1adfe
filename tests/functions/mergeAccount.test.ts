import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@inkgrove/domain';
import { doc, updateDoc } from 'firebase/firestore';

import { createConflict } from '../support/accountConflict';
import { readFields } from '../support/admin';
import { CLIENT_TOMBSTONE_FIELDS } from '../support/clientWrites';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent, listParticipantIds } from '../support/events';
import { addRoomMember, createTestMessage, createTestRoom } from '../support/rooms';
import { createCodeSubmission, createIncorrectCode, getTokenUid } from '../support/signInCodes';
import { createTestBlock } from '../support/social';

test('after a merge, the target can delete a message of the source', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const room = await createTestRoom();
  const message = await createTestMessage(room.id, { authorId: source.uid });
  const path = `rooms/${room.id}/messages/${message.id}`;
  await mergeAccount();

  await updateDoc(doc(target.firestore, path), CLIENT_TOMBSTONE_FIELDS);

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

test('mergeAccount copies the goal of each year for which the target has none', async () => {
  const { target, mergeAccount } = await createConflict(
    { readingGoals: { 2025: 12, 2026: 20 } },
    { readingGoals: { 2026: 30 } },
  );

  await mergeAccount();

  expect((await readFields(`users/${target.uid}`))?.readingGoals).toEqual({ 2025: 12, 2026: 30 });
});

test('mergeAccount moves the source’s rooms and seats', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const room = await createTestRoom();
  await addRoomMember(room.id, source.uid);
  const event = await createTestEvent({ attendees: [source] });

  await mergeAccount();

  expect(await readFields(`roomMembers/${room.id}_${target.uid}`)).not.toBeNull();
  expect(await listParticipantIds('attendances', event.id)).toEqual([target.uid]);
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
