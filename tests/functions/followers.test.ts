import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildFinishedFields } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import {
  createTestBlock,
  createTestFollow,
  createTestFollowRequest,
  waitUntilFeedMatches,
} from '../support/social';
import { createStoredUser, listNotifications, waitUntilProfileMatches } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

async function createOpenRequest() {
  const [followee, follower] = await Promise.all([
    createTestUser({ isLinked: true, requiresFollowApproval: true }),
    createStoredUser({ isLinked: true }),
  ]);
  const { id } = await createTestFollowRequest(follower, followee);
  return { followee, follower, followId: id, request: { followerId: follower.id } };
}

test('a request notifies the followee', async () => {
  const { followee, follower } = await createOpenRequest();

  await waitUntilPasses(async () =>
    expect(await listNotifications(followee.id)).toMatchObject([
      { type: 'follow_requested', actorHandle: follower.handle },
    ]),
  );
});

test('accepting turns the request into a follow, and notifies the follower', async () => {
  const { followee, follower, followId, request } = await createOpenRequest();

  await followee.callFunction('acceptFollowRequest', request);

  expect(await readFields(`follows/${followId}`)).toMatchObject(request);
  expect(await readFields(`followRequests/${followId}`)).toBeNull();
  expect(await listNotifications(follower.id)).toMatchObject([{ type: 'follow_accepted' }]);
});

test('declining deletes the request, and notifies nobody', async () => {
  const { followee, follower, followId, request } = await createOpenRequest();

  await followee.callFunction('removeFollower', request);

  expect(await readFields(`followRequests/${followId}`)).toBeNull();
  expect(await readFields(`follows/${followId}`)).toBeNull();
  expect(await listNotifications(follower.id)).toEqual([]);
});

test('a user cannot make a follower of someone who did not ask', async () => {
  const { followee } = await createOpenRequest();
  const { id: followerId } = await createStoredUser({ isLinked: true });

  await expect(followee.callFunction('acceptFollowRequest', { followerId })).rejects.toMatchObject({
    details: { reason: 'follow_request_not_found' },
  });
});

test('a block deletes the request', async () => {
  const { followee, follower, followId } = await createOpenRequest();

  await createTestBlock(followee, follower);

  await waitUntilPasses(async () =>
    expect(await readFields(`followRequests/${followId}`)).toBeNull(),
  );
});

test('removing a follower withdraws the feed items, and keeps the opposite follow', async () => {
  const [user, follower] = await Promise.all([
    createTestUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  await Promise.all([createTestFollow(follower, user), createTestFollow(user, follower)]);
  await createTestListEntry(user, buildFinishedFields());
  await waitUntilFeedMatches(follower, [{ action: 'finished' }]);

  await user.callFunction('removeFollower', { followerId: follower.id });

  await waitUntilFeedMatches(follower, []);
  await waitUntilProfileMatches(user, { followerCount: 0, followingCount: 1 });
});
