import { createFeedPager, type FeedSnapshot } from '@/features/social/createFeedPager';

import { writeDocuments } from '../../dev/seed/writeDocuments';
import { adminFirestore } from '../support/admin';
import { buildFeedItem } from '../support/factories';
import { openTestDevice } from '../support/openTestDevice';
import { createStoredUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const feedItems = adminFirestore.collection('feedItems');

/** Stores items that share `createdAt`, so paging depends on the id. Returns their ids in feed order. */
async function writeFeedItems(userId: string, count: number, createdAt: number) {
  const items = Array.from({ length: count }, () => buildFeedItem({ userId, createdAt }));
  await writeDocuments(feedItems, items);
  return items
    .map(({ id }) => id)
    .sort()
    .reverse();
}

async function openFeed(itemCount: number) {
  const user = await createStoredUser({ isLinked: true });
  const itemIds = await writeFeedItems(user.uid, itemCount, 1000);
  const { session } = await openTestDevice(user);
  const { subscribe, loadNextPage } = createFeedPager(session);
  const snapshots: FeedSnapshot[] = [];
  const onError = jest.fn();
  session.onDispose(subscribe({ onData: (snapshot) => snapshots.push(snapshot), onError }));

  async function waitUntilItemIdsEqual(expectedIds: string[]) {
    await waitUntil(() => expect(snapshots.at(-1)?.items.map(({ id }) => id)).toEqual(expectedIds));
    expect(onError).not.toHaveBeenCalled();
  }

  await waitUntilItemIdsEqual(itemIds.slice(0, 20));
  return { user, itemIds, loadNextPage, waitUntilItemIdsEqual };
}

test('loads the items of 45 actors in pages of 20', async () => {
  const { itemIds, loadNextPage, waitUntilItemIdsEqual } = await openFeed(45);

  loadNextPage();
  loadNextPage();
  await waitUntilItemIdsEqual(itemIds.slice(0, 40));

  loadNextPage();
  await waitUntilItemIdsEqual(itemIds);
});

test('more than a page of new items leaves no gap between loaded pages', async () => {
  const { user, itemIds, loadNextPage, waitUntilItemIdsEqual } = await openFeed(25);
  loadNextPage();
  await waitUntilItemIdsEqual(itemIds);

  const newItemIds = await writeFeedItems(user.uid, 22, 2000);

  await waitUntilItemIdsEqual([...newItemIds, ...itemIds.slice(0, 18)]);
});

test.each([3, 22])('a withdrawn item at index %i disappears', async (withdrawnIndex) => {
  const { itemIds, loadNextPage, waitUntilItemIdsEqual } = await openFeed(25);
  loadNextPage();
  await waitUntilItemIdsEqual(itemIds);

  await adminFirestore.doc(`feedItems/${itemIds[withdrawnIndex]}`).delete();

  await waitUntilItemIdsEqual(itemIds.filter((_, index) => index !== withdrawnIndex));
});
