import { type FeedItem, feedItemSchema } from '@inkgrove/domain';

import { getCollection, readDocuments } from '../../functions/src/lib/documents';
import { syncFolloweeIndex } from '../../functions/src/social/followeeIndex';
import { adminFirestore, writeDocument } from './admin';
import { buildBlock, buildFeedItem, buildFollow, buildNotification } from './factories';
import { createStoredUser } from './users';
import { waitUntilPasses } from './waitUntil';

export async function createTestBlock(blocker: { id: string }, blocked: { id: string }) {
  const block = buildBlock(blocker.id, blocked.id);
  await writeDocument(`blocks/${block.id}`, block);
  return block;
}

export async function createTestFollow(follower: { uid: string }, followee: { uid: string }) {
  const follow = buildFollow(follower.uid, followee.uid);
  await writeDocument(`follows/${follow.id}`, follow);
  await syncFolloweeIndex(follow);
  return follow;
}

/** Stores follows from `followerCount` ids that belong to no account. */
export async function createTestFollows(followee: { uid: string }, followerCount: number) {
  const batch = adminFirestore.batch();
  for (let index = 0; index < followerCount; index++) {
    const { id, ...fields } = buildFollow(`follower${index}`, followee.uid);
    batch.set(getCollection('follows').doc(id), { ...fields, createdAt: new Date() });
  }
  await batch.commit();
}

export async function createFollowedActor() {
  const [actor, follower] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  return { actor, follower, follow: await createTestFollow(follower, actor) };
}

/** Returns the stored feed, newest item first. */
export function readFeed(user: { uid: string }) {
  const query = getCollection('feedItems').where('userId', '==', user.uid);
  return readDocuments(query.orderBy('createdAt', 'desc'), feedItemSchema);
}

export function waitUntilFeedMatches(user: { uid: string }, expectedItems: Partial<FeedItem>[]) {
  return waitUntilPasses(async () => expect(await readFeed(user)).toMatchObject(expectedItems));
}

export async function createTestNotification(overrides: Parameters<typeof buildNotification>[0]) {
  const notification = buildNotification(overrides);
  await writeDocument(`notifications/${notification.id}`, notification);
  return notification;
}

export async function createTestFeedItem(overrides: Parameters<typeof buildFeedItem>[0]) {
  const item = buildFeedItem(overrides);
  await writeDocument(`feedItems/${item.id}`, item);
  return item;
}

export async function createTestFollowRequest(
  follower: { uid: string },
  followee: { uid: string },
) {
  const request = buildFollow(follower.uid, followee.uid);
  await writeDocument(`followRequests/${request.id}`, request);
  return request;
}
