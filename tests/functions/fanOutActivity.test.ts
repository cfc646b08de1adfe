// No trigger fires in a separate project, so each test runs the continuations itself.
import '../support/separateProject';

import type { ListEntry } from '@inkgrove/domain';
import { type DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { countDocuments } from '../../functions/src/lib/documents';
import {
  FAN_OUT_PAGE_SIZE,
  onFeedJobWritten,
  resumeFanOut,
} from '../../functions/src/social/fanOutActivity';
import { syncAllFollowerFeeds } from '../../functions/src/social/feeds';
import { publishListEntry } from '../../functions/src/social/publishListEntry';
import { adminFirestore, readFields } from '../support/admin';
import { buildFinishedFields, buildStartedFields } from '../support/factories';
import { createTestListEntry, writeListEntries } from '../support/listEntries';
import { createTestFollows } from '../support/social';
import { createStoredUser } from '../support/users';

const FOLLOWER_COUNT = 2 * FAN_OUT_PAGE_SIZE + 1;

async function createPublishedEntry(followerCount: number, fields: Partial<ListEntry>) {
  const actor = await createStoredUser({ isLinked: true });
  await createTestFollows(actor, followerCount);
  const entry = await createTestListEntry(actor, fields);
  await publishListEntry({ before: null, after: entry });
  return entry;
}

async function publishEdit(before: ListEntry, changes: Partial<ListEntry>) {
  const after = { ...before, ...changes, updatedAt: before.updatedAt + 1 };
  await writeListEntries([after]);
  await publishListEntry({ before, after });
}

async function finishFanOut({ id }: ListEntry) {
  while ((await readFields(`feedJobs/${id}_finished`)) !== null) {
    await resumeFanOut(`${id}_finished`);
  }
}

async function makeListPrivate({ userId }: ListEntry) {
  await adminFirestore.doc(`users/${userId}`).update({ listVisibility: 'private' });
  await syncAllFollowerFeeds(userId);
}

function queryFeedItems({ userId }: ListEntry) {
  return adminFirestore.collection('feedItems').where('actorId', '==', userId);
}

/** Returns a function that counts the feed items written or deleted from now on. */
function spyOnFeedWrites() {
  const spies = (['set', 'delete'] as const).map((name) => jest.spyOn(Transaction.prototype, name));
  return () =>
    spies
      .flatMap((spy) => spy.mock.calls.map(([reference]) => reference.parent.id))
      .filter((collectionId) => collectionId === 'feedItems').length;
}

afterEach(() => jest.restoreAllMocks());

test('each call delivers one page, and continues where the last one stopped', async () => {
  const countFeedWrites = spyOnFeedWrites();
  const entry = await createPublishedEntry(FOLLOWER_COUNT, buildFinishedFields());
  expect(countFeedWrites()).toBe(FAN_OUT_PAGE_SIZE);

  await finishFanOut(entry);

  expect(countFeedWrites()).toBe(FOLLOWER_COUNT);
  expect(await countDocuments(queryFeedItems(entry))).toBe(FOLLOWER_COUNT);
});

test('going private during a delivery withdraws every item and delivers no more', async () => {
  const entry = await createPublishedEntry(FOLLOWER_COUNT, buildFinishedFields());
  await resumeFanOut(`${entry.id}_finished`);

  await makeListPrivate(entry);
  await finishFanOut(entry);

  expect(await countDocuments(queryFeedItems(entry))).toBe(0);
});

test.each<[string, (entry: ListEntry) => Promise<void>]>([
  ['list', makeListPrivate],
  ['book', (entry) => publishEdit(entry, { isPrivate: true })],
])('a private %s flags the profile until the last page is withdrawn', async (_name, withdraw) => {
  const entry = await createPublishedEntry(FOLLOWER_COUNT, buildFinishedFields());
  await finishFanOut(entry);
  const reference = adminFirestore.doc(`feedJobs/${entry.id}_finished`);
  const runTrigger = async (before?: DocumentSnapshot) => {
    const data = { before, after: await reference.get() };
    await onFeedJobWritten.run({ data, params: { activityId: reference.id } } as never);
    return readFields(`publicProfiles/${entry.userId}`);
  };

  await withdraw(entry);
  expect(await runTrigger()).toMatchObject({ isWithdrawing: true });

  const lastJob = await reference.get();
  await finishFanOut(entry);
  expect(await runTrigger(lastJob)).toMatchObject({ isWithdrawing: false });
});

test('an edit during a delivery also reaches the followers who were already served', async () => {
  const entry = await createPublishedEntry(FOLLOWER_COUNT, buildFinishedFields());
  await resumeFanOut(`${entry.id}_finished`);

  await publishEdit(entry, { rating: 4 });
  await finishFanOut(entry);

  expect(await countDocuments(queryFeedItems(entry).where('rating', '==', 4))).toBe(FOLLOWER_COUNT);
});

test('finishing a started book costs one write for each follower', async () => {
  const entry = await createPublishedEntry(3, buildStartedFields());
  const countFeedWrites = spyOnFeedWrites();

  await publishEdit(entry, buildFinishedFields());

  expect(countFeedWrites()).toBe(3);
});

test('starting a reread costs one write for each follower, and keeps the finished item', async () => {
  const entry = await createPublishedEntry(3, buildFinishedFields());
  const countFeedWrites = spyOnFeedWrites();
  const previousReads = [{ startedAt: null, finishedAt: entry.finishedAt }];

  await publishEdit(entry, { ...buildStartedFields(), percent: 0, previousReads });

  expect(countFeedWrites()).toBe(3);
  expect(await countDocuments(queryFeedItems(entry))).toBe(6);
});

test('finishing a book on a private list writes to no feed', async () => {
  const entry = await createPublishedEntry(3, buildStartedFields());
  await makeListPrivate(entry);
  const countFeedWrites = spyOnFeedWrites();

  await publishEdit(entry, buildFinishedFields());

  expect(countFeedWrites()).toBe(0);
});
