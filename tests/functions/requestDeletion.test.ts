import { getReactionId } from '@inkgrove/domain';

import { adminAuth, readFields, waitUntilFieldsMatch, writeDocument } from '../support/admin';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { buildCustomBookRequest, buildReportRequest } from '../support/factories';
import { createMessageTarget, readTarget } from '../support/moderation';
import { createTestMember, createTestMessage, createTestRoom } from '../support/rooms';
import { createTestFollow } from '../support/social';
import { createStoredUser, waitUntilProfileMatches } from '../support/users';

async function deleteAccount(user: TestUser, shouldEraseMessages = false) {
  await user.callFunction('requestDeletion', { shouldEraseMessages });
  await waitUntilFieldsMatch(`deletionRequests/${user.uid}`, { status: 'done' });
}

describe('after a deletion', () => {
  let user: TestUser;

  beforeAll(async () => {
    user = await createTestUser({ isLinked: true });
    await deleteAccount(user);
  });

  test('the Auth user is deleted', async () => {
    await expect(adminAuth.getUser(user.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test.each([
    ['createUser', {}],
    ['createCustomBook', buildCustomBookRequest()],
    ['createReport', buildReportRequest({ type: 'user', id: 'user1' })],
  ])('the old token cannot call %s', async (name, request) => {
    await expect(user.callFunction(name, request)).rejects.toMatchObject({
      details: { reason: 'account_deleted' },
    });
  });

  test('a repeated request changes nothing', async () => {
    await user.callFunction('requestDeletion', { shouldEraseMessages: true });

    expect(await readFields(`deletionRequests/${user.uid}`)).toMatchObject({
      status: 'done',
      shouldEraseMessages: false,
    });
  });
});

test('a deletion corrects the follower count of a followed user', async () => {
  const [user, followee] = await Promise.all([
    createTestUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  await createTestFollow(user, followee);
  await waitUntilProfileMatches(followee, { followerCount: 1 });

  await deleteAccount(user);

  await waitUntilProfileMatches(followee, { followerCount: 0 });
});

test('a deletion corrects member and reaction counts', async () => {
  const { id: roomId } = await createTestRoom();
  const user = await createTestMember(roomId);
  const { id: messageId } = await createTestMessage(roomId);
  const messagePath = `rooms/${roomId}/messages/${messageId}`;
  await writeDocument(`reactions/${getReactionId(roomId, messageId, user.uid)}`, {
    roomId,
    messageId,
    userId: user.uid,
    type: 'love',
    createdAt: Date.now(),
  });
  await waitUntilFieldsMatch(`rooms/${roomId}`, { memberCount: 1 });
  await waitUntilFieldsMatch(messagePath, { reactionCounts: { love: 1 } });

  await deleteAccount(user);

  await waitUntilFieldsMatch(`rooms/${roomId}`, { memberCount: 0 });
  await waitUntilFieldsMatch(messagePath, { reactionCounts: { love: 0 } });
});

test('an anonymous user who chooses to erase messages leaves tombstones', async () => {
  const user = await createTestUser();
  const target = await createMessageTarget(user);

  await deleteAccount(user, true);

  expect(await readTarget(target)).toMatchObject({ body: '', isDeleted: true, authorId: null });
});
