import { applyBlock } from '../../functions/src/social/applyBlock';
import { adminFirestore, readFields } from '../support/admin';
import { createTestEvent, listParticipantIds } from '../support/events';
import { buildFinishedFields } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import {
  createFollowedActor,
  createTestBlock,
  createTestFollow,
  waitUntilFeedMatches,
} from '../support/social';
import { createStoredUser, listNotifications, waitUntilProfileMatches } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

test('a block ends the follows in both directions and withdraws the feed items', async () => {
  const { actor, follower } = await createFollowedActor();
  await createTestFollow(actor, follower);
  await createTestListEntry(actor, buildFinishedFields());
  await waitUntilFeedMatches(follower, [{ action: 'finished' }]);
  await waitUntilProfileMatches(actor, { followerCount: 1, followingCount: 1 });

  await createTestBlock(actor, follower);

  await waitUntilFeedMatches(follower, []);
  await waitUntilProfileMatches(actor, { followerCount: 0, followingCount: 0 });
});

test("a block deletes the blocker's notifications from the blocked user", async () => {
  const { actor, follower } = await createFollowedActor();
  await waitUntilPasses(async () => expect(await listNotifications(actor.uid)).toHaveLength(1));

  await createTestBlock(actor, follower);

  await waitUntilPasses(async () => expect(await listNotifications(actor.uid)).toEqual([]));
});

test("a block releases each user's seat at the other's event, without a notification", async () => {
  const [blocker, blocked] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  const events = await Promise.all([
    createTestEvent({ host: blocker, attendees: [blocked] }),
    createTestEvent({ host: blocked, attendees: [blocker] }),
  ]);

  await createTestBlock(blocker, blocked);

  for (const { id } of events) {
    await waitUntilPasses(async () =>
      expect(await listParticipantIds('attendances', id)).toEqual([]),
    );
  }
  expect(await listNotifications(blocked.uid)).toEqual([]);
});

test('a block event that arrives after the unblock still ends an earlier follow', async () => {
  const { actor, follower, follow } = await createFollowedActor();

  await applyBlock({
    blockerId: actor.uid,
    blockedId: follower.uid,
    createdAt: follow.createdAt + 1,
  });

  expect(await readFields(`follows/${follow.id}`)).toBeNull();
});

test('a block event that arrives after the unblock keeps a later follow and seat', async () => {
  const { actor, follower, follow } = await createFollowedActor();
  const event = await createTestEvent({ host: actor, attendees: [follower] });

  await applyBlock({
    blockerId: actor.uid,
    blockedId: follower.uid,
    createdAt: follow.createdAt - 1,
  });

  expect(await readFields(`follows/${follow.id}`)).not.toBeNull();
  expect(await listParticipantIds('attendances', event.id)).toEqual([follower.uid]);
});

describe('hiddenHosts', () => {
  async function createHostAndUser() {
    const [host, user] = await Promise.all([createStoredUser(), createStoredUser()]);
    return { host, user, path: `hiddenHosts/${host.id}_${user.id}` };
  }

  test('names a host from the block until the unblock', async () => {
    const { host, user, path } = await createHostAndUser();
    await createTestEvent({ host });

    const block = await createTestBlock(host, user);
    await waitUntil(() => readFields(path));

    await adminFirestore.doc(`blocks/${block.id}`).delete();
    await waitUntilPasses(async () => expect(await readFields(path)).toBeNull());
  });

  test('names a blocker only once they host an event', async () => {
    const { host, user, path } = await createHostAndUser();
    await applyBlock(await createTestBlock(host, user));
    expect(await readFields(path)).toBeNull();

    await createTestEvent({ host });

    expect(await waitUntil(() => readFields(path))).toEqual({ hostId: host.id, userId: user.id });
  });
});
