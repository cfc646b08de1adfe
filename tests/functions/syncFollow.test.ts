import { listFolloweeIds } from '../../functions/src/social/followeeIndex';
import { syncFollow } from '../../functions/src/social/syncFollow';
import { adminFirestore, readFields } from '../support/admin';
import { buildFinishedFields } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import {
  createFollowedActor,
  createTestFollow,
  readFeed,
  waitUntilFeedMatches,
} from '../support/social';
import { createStoredUser, listNotifications, waitUntilProfileMatches } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

test('a follow backfills the feed and updates both counts', async () => {
  const [actor, follower] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  const entry = await createTestListEntry(actor, buildFinishedFields());
  await waitUntil(() => readFields(`activities/${entry.id}_finished`));

  await createTestFollow(follower, actor);

  await waitUntilFeedMatches(follower, [{ bookId: entry.bookId, createdAt: entry.updatedAt }]);
  await waitUntilProfileMatches(actor, { followerCount: 1, followingCount: 0 });
  await waitUntilProfileMatches(follower, { followerCount: 0, followingCount: 1 });
});

test('an unfollow withdraws the items, and a late follow event does not restore them', async () => {
  const { actor, follower, follow } = await createFollowedActor();
  await createTestListEntry(actor, buildFinishedFields());
  await waitUntilFeedMatches(follower, [{ action: 'finished' }]);

  await adminFirestore.doc(`follows/${follow.id}`).delete();
  await waitUntilFeedMatches(follower, []);
  await syncFollow(follow);

  expect(await readFeed(follower)).toEqual([]);
  await waitUntilProfileMatches(actor, { followerCount: 0 });
  await waitUntilProfileMatches(follower, { followingCount: 0 });
});

test('an unfollow leaves the followee index', async () => {
  const { actor, follower, follow } = await createFollowedActor();
  expect(await listFolloweeIds(follower.id)).toEqual([actor.id]);

  await adminFirestore.doc(`follows/${follow.id}`).delete();

  await waitUntilPasses(async () => expect(await listFolloweeIds(follower.id)).toEqual([]));
});

test('following again, with a repeated event, counts and notifies once', async () => {
  const { actor, follower, follow } = await createFollowedActor();
  await syncFollow(follow);
  await adminFirestore.doc(`follows/${follow.id}`).delete();

  await syncFollow(await createTestFollow(follower, actor));

  expect(await listNotifications(actor.uid)).toMatchObject([
    { type: 'new_follower', actorHandle: follower.handle, subjectId: follower.uid },
  ]);
  await waitUntilProfileMatches(actor, { followerCount: 1 });
});
