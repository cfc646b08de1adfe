import { type FeedItem, feedItemSchema, type User } from '@inkgrove/domain';

import { getCollection, readDocuments } from '../../functions/src/lib/documents';
import { readFields, writeDocument } from './admin';
import { createStoredUser } from './createTestEvent';
import { buildFollow } from './socialFactories';
import { waitUntil } from './waitUntil';

/** Creates a linked account without a client. */
export async function createLinkedAccount(overrides: Partial<User> = {}) {
  const user = await createStoredUser({ isAnonymous: false, ...overrides });
  return { ...user, uid: user.id };
}

export async function createTestFollow(follower: { uid: string }, followee: { uid: string }) {
  const follow = buildFollow(follower.uid, followee.uid);
  await writeDocument(`follows/${follow.id}`, follow);
  return follow;
}

export async function createFollowedActor() {
  const [actor, follower] = await Promise.all([createLinkedAccount(), createLinkedAccount()]);
  return { actor, follower, follow: await createTestFollow(follower, actor) };
}

/** Returns the stored feed, newest item first. */
export function readFeed(user: { uid: string }) {
  const query = getCollection('feedItems').where('userId', '==', user.uid);
  return readDocuments(query.orderBy('createdAt', 'desc'), feedItemSchema);
}

export function waitForFeed(user: { uid: string }, expectedItems: Partial<FeedItem>[]) {
  return waitUntil(async () => expect(await readFeed(user)).toMatchObject(expectedItems));
}

export function waitForProfile(user: { uid: string }, expectedFields: object) {
  return waitUntil(async () =>
    expect(await readFields(`publicProfiles/${user.uid}`)).toMatchObject(expectedFields),
  );
}
