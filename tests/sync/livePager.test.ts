import '../support/separateProject';

import { type FeedItem, feedItemSchema } from '@inkgrove/domain';
import { query, where } from 'firebase/firestore';

import { createLivePager, type LivePages } from '@/lib/firebase/createLivePager';
import { getCollection } from '@/lib/firebase/references';

import { writeDocuments } from '../../dev/seed/writeDocuments';
import { adminFirestore } from '../support/admin';
import { buildFeedItem } from '../support/factories';
import { openTestDevice } from '../support/openTestDevice';
import { createStoredUser } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

const PAGE_SIZE = 3;

/** Names each item after its time, so that an expectation is a list of times. */
async function openPager(initialTimes: number[], direction?: 'asc') {
  const user = await createStoredUser();
  const getItemId = (time: number) => `${user.uid}_${time}`;
  const writeItems = (times: number[], overrides = {}) =>
    writeDocuments(
      adminFirestore.collection('feedItems'),
      times.map((time) => ({
        ...buildFeedItem({ userId: user.uid, createdAt: time }),
        id: getItemId(time),
        ...overrides,
      })),
    );
  await writeItems(initialTimes);
  const device = await openTestDevice(user);
  const pager = createLivePager({
    baseQuery: query(
      getCollection(device.session.firebase, 'feedItems'),
      where('userId', '==', user.uid),
    ),
    schema: feedItemSchema,
    timeField: 'createdAt',
    pageSize: PAGE_SIZE,
    direction,
  });
  let pages: LivePages<FeedItem> | undefined;
  const onError = jest.fn();
  device.session.onDispose(pager.subscribe({ onData: (data) => (pages = data), onError }));
  await waitUntil(() => pages);

  async function waitUntilPagesMatch(expectedTimes: number[], expectedFlags = {}) {
    await waitUntilPasses(() =>
      expect({
        ...pages,
        times: pages?.items.map(({ id }) => Number(id.split('_')[1])),
      }).toMatchObject({
        times: expectedTimes,
        ...expectedFlags,
      }),
    );
    expect(onError).not.toHaveBeenCalled();
  }

  const deleteItem = (time: number) => adminFirestore.doc(`feedItems/${getItemId(time)}`).delete();
  return { ...pager, device, writeItems, deleteItem, waitUntilPagesMatch };
}

describe('newest first', () => {
  test('a second request during a load adds no further page', async () => {
    const pager = await openPager([1, 2, 3, 4, 5, 6, 7]);

    pager.loadNextPage();
    pager.loadNextPage();

    await pager.waitUntilPagesMatch([7, 6, 5, 4, 3, 2], {
      hasNextPage: true,
      isLoadingNextPage: false,
    });
  });

  test('items with the same time are paged by their id', async () => {
    const pager = await openPager([9]);
    await pager.writeItems([1, 2, 3, 4], { createdAt: 5 });

    await pager.waitUntilPagesMatch([9, 4, 3, 2, 1], { hasNextPage: false });
  });

  test('more than a page of new items leaves no gap between loaded pages', async () => {
    const pager = await openPager([1, 2, 3, 4, 5, 6]);
    pager.loadNextPage();
    await pager.waitUntilPagesMatch([6, 5, 4, 3, 2, 1]);

    await pager.writeItems([7, 8, 9, 10]);

    await pager.waitUntilPagesMatch([10, 9, 8, 7, 6, 5]);
  });

  test.each([5, 1])('the deleted item %i disappears', async (deletedTime) => {
    const pager = await openPager([1, 2, 3, 4, 5]);
    pager.loadNextPage();
    await pager.waitUntilPagesMatch([5, 4, 3, 2, 1]);

    await pager.deleteItem(deletedTime);

    await pager.waitUntilPagesMatch([5, 4, 3, 2, 1].filter((time) => time !== deletedTime));
  });

  test('an invalid document is omitted, and does not end the paging', async () => {
    const pager = await openPager([1, 2, 3, 4]);
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();

    await pager.writeItems([3], { book: null });

    await pager.waitUntilPagesMatch([4, 2], { hasNextPage: true });
    warnSpy.mockRestore();
  });
});

test('in ascending order, new items evict none and continue past a full page', async () => {
  const pager = await openPager([1, 2], 'asc');

  await pager.writeItems([3, 4, 5]);

  await pager.waitUntilPagesMatch([1, 2, 3, 4, 5], { hasNextPage: false });
});
