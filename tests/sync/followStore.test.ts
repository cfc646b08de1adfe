// No trigger fires in a separate project, so the index changes only when a test applies a follow.
import '../support/separateProject';

import { getFollowStore } from '@/features/social/store';

import { syncFolloweeIndex } from '../../functions/src/social/followeeIndex';
import { acceptFollowRequest } from '../../functions/src/social/followers';
import { adminFirestore } from '../support/admin';
import { loadRules } from '../support/loadRules';
import { openTestDevice } from '../support/openTestDevice';
import { runCallable } from '../support/runCallable';
import { serveCallablesInProcess } from '../support/serveCallablesInProcess';
import { createFollowedActor, createTestFollow } from '../support/social';
import { createStoredUser } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

beforeAll(() => Promise.all([loadRules(), serveCallablesInProcess()]));

async function openFollowStore(user: Awaited<ReturnType<typeof createStoredUser>>) {
  const store = getFollowStore((await openTestDevice(user)).session);
  await waitUntil(() => store.getState().followeeIds);
  return store;
}

test('an unfollow shows before the index has it', async () => {
  const { actor, follower } = await createFollowedActor();
  const store = await openFollowStore(follower);
  expect(store.getState().followeeIds).toEqual(new Set([actor.id]));

  await store.getState().unfollowUser(actor.id);

  expect(store.getState().followeeIds).toEqual(new Set());
});

test('a follow shows before the index has it, and ends when the index loses it', async () => {
  const { actor, follower } = await createFollowedActor();
  const store = await openFollowStore(follower);
  const { id: followeeId } = await createStoredUser({ isLinked: true });
  const follow = { followerId: follower.id, followeeId };

  await store.getState().followUser(followeeId);
  expect(store.getState().followeeIds).toEqual(new Set([actor.id, followeeId]));

  await syncFolloweeIndex(follow);
  // A later change shows that the listener has received the indexed follow.
  await createTestFollow(follower, { uid: 'later' });
  await waitUntil(() => store.getState().followeeIds?.has('later'));
  await adminFirestore.doc(`follows/${follower.id}_${followeeId}`).delete();
  await syncFolloweeIndex(follow);

  await waitUntilPasses(() =>
    expect(store.getState().followeeIds).toEqual(new Set([actor.id, 'later'])),
  );
});

test('an accepted request becomes the first follow', async () => {
  const user = await createStoredUser({ isLinked: true });
  const followee = await createStoredUser({ isLinked: true, requiresFollowApproval: true });
  const store = await openFollowStore(user);
  await store.getState().followUser(followee.id);

  await runCallable(acceptFollowRequest, followee, { followerId: user.id });

  await waitUntilPasses(() => expect(store.getState().followeeIds).toEqual(new Set([followee.id])));
});
