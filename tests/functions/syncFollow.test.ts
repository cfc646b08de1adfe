import { syncFollow } from '../../functions/src/social/syncFollow';
import { adminFirestore, readFields } from '../support/admin';
import { listNotifications } from '../support/createTestEvent';
import {
  createFollowedActor,
  createLinkedAccount,
  createTestFollow,
  readFeed,
  waitForFeed,
  waitForProfile,
} from '../support/feeds';
import { createTestListEntry } from '../support/listEntries';
import { buildFinishedFields } from '../support/socialFactories';
import { waitUntil } from '../support/waitUntil';

test('a follow backfills the feed and updates both counts', async () => {
  const [actor, follower] = await Promise.all([createLinkedAccount(), createLinkedAccount()]);
  const entry = await createTestListEntry(actor, buildFinishedFields());
  await waitUntil(() => readFields(`activities/${entry.id}_finished`));

  await createTestFollow(follower, actor);

  await waitForFeed(follower, [{ bookId: entry.bookId, createdAt: entry.updatedAt }]);
  await waitForProfile(actor, { followerCount: 1, followingCount: 0 });
  await waitForProfile(follower, { followerCount: 0, followingCount: 1 });
});

test('an unfollow withdraws the items, and a late follow event does not restore them', async () => {
  const { actor, follower, follow } = await createFollowedActor();
  await createTestListEntry(actor, buildFinishedFields());
  await waitForFeed(follower, [{ action: 'finished' }]);

  await adminFirestore.doc(`follows/${follow.id}`).delete();
  await waitForFeed(follower, []);
  await syncFollow(follow);

  expect(await readFeed(follower)).toEqual([]);
  await waitForProfile(actor, { followerCount: 0 });
  await waitForProfile(follower, { followingCount: 0 });
});

test('following again, with a repeated event, counts and notifies once', async () => {
  const { actor, follower, follow } = await createFollowedActor();
  await syncFollow(follow);
  await adminFirestore.doc(`follows/${follow.id}`).delete();

  await syncFollow(await createTestFollow(follower, actor));

  expect(await listNotifications(actor.uid)).toMatchObject([
    { type: 'new_follower', actorHandle: follower.handle, subjectId: follower.uid },
  ]);
  await waitForProfile(actor, { followerCount: 1 });
});
