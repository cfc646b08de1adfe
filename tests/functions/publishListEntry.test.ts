import type { ListEntry } from '@inkgrove/domain';
import { Query } from 'firebase-admin/firestore';

import { writeListEntryBatch } from '../../functions/src/lib/writeListEntry';
import { publishListBatch, publishListEntry } from '../../functions/src/social/publishListEntry';
import { adminFirestore, readFields } from '../support/admin';
import { buildFinishedFields, buildListEntry, buildStartedFields } from '../support/factories';
import { createTestListEntry, writeListEntries } from '../support/listEntries';
import {
  createFollowedActor,
  createTestFollow,
  readFeed,
  waitUntilFeedMatches,
} from '../support/social';
import { createStoredUser, waitUntilProfileMatches } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

async function editEntry(before: ListEntry, changes: Partial<ListEntry>) {
  const after = { ...before, ...changes, updatedAt: before.updatedAt + 1 };
  await writeListEntries([after]);
  return { before, after };
}

async function createPublishedEntry() {
  const { actor, follower } = await createFollowedActor();
  const entry = await createTestListEntry(actor, buildFinishedFields());
  await waitUntilFeedMatches(follower, [{ action: 'finished' }]);
  return { actor, follower, entry };
}

afterEach(() => jest.restoreAllMocks());

test('starting and finishing a book each reach the follower, and update the counts', async () => {
  const { actor, follower } = await createFollowedActor();

  const entry = await createTestListEntry(actor, buildStartedFields());
  await editEntry(entry, buildFinishedFields());

  await waitUntilFeedMatches(follower, [
    { action: 'finished', actorHandle: actor.handle, book: entry.book },
    { action: 'started', createdAt: entry.updatedAt },
  ]);
  await waitUntilProfileMatches(actor, { wantCount: 0, readingCount: 0, readCount: 1 });
});

test('abandoning a book removes it from the public counts', async () => {
  const { actor } = await createFollowedActor();
  const entry = await createTestListEntry(actor, buildStartedFields());
  await waitUntilProfileMatches(actor, { readingCount: 1 });

  await editEntry(entry, { isAbandoned: true });

  await waitUntilProfileMatches(actor, { readingCount: 0 });
});

test('a private book leaves the public counts, and returns with its feed item', async () => {
  const { actor, follower, entry } = await createPublishedEntry();
  const { after } = await editEntry(entry, { isPrivate: true });
  await waitUntilProfileMatches(actor, { readCount: 0 });
  await waitUntilFeedMatches(follower, []);

  await editEntry(after, { isPrivate: false });

  await waitUntilProfileMatches(actor, { readCount: 1 });
  await waitUntilFeedMatches(follower, [{ createdAt: entry.updatedAt }]);
});

test('a stored fan-out job is continued by its trigger, and then deleted', async () => {
  const { actor, follower, entry } = await createPublishedEntry();
  const jobPath = `feedJobs/${entry.id}_finished`;
  await adminFirestore.doc(`feedItems/${follower.id}_${entry.id}_finished`).delete();

  await adminFirestore
    .doc(jobPath)
    .set({ actorId: actor.id, bookId: entry.bookId, action: 'finished', lastFollowId: null });

  await waitUntilPasses(async () => expect(await readFields(jobPath)).toBeNull());
  expect(await readFeed(follower)).toMatchObject([{ bookId: entry.bookId }]);
});

test('the public index follows the list and its visibility', async () => {
  const actor = await createStoredUser({ isLinked: true, listVisibility: 'public' });
  const indexPath = `publicEntries/${(await createTestListEntry(actor)).id}`;
  await waitUntilPasses(async () => expect(await readFields(indexPath)).not.toBeNull());

  await adminFirestore.doc(`users/${actor.id}`).update({ listVisibility: 'followers' });

  await waitUntilPasses(async () => expect(await readFields(indexPath)).toBeNull());
});

test('a later review updates the item without moving it', async () => {
  const { follower, entry } = await createPublishedEntry();

  await editEntry(entry, { rating: 4.5, review: 'Worth it.', hasSpoilers: true });

  await waitUntilFeedMatches(follower, [
    { rating: 4.5, review: 'Worth it.', hasSpoilers: true, createdAt: entry.updatedAt },
  ]);
});

test.each<[string, Partial<ListEntry>]>([
  ['removing the book', { deletedAt: 1 }],
  ['making the book private', { isPrivate: true }],
  ['backdating the finish', { finishedAt: '2019-03-02' }],
  ['moving the book to Want to read', { status: 'want', finishedAt: null }],
])('%s withdraws the item', async (_description, changes) => {
  const { follower, entry } = await createPublishedEntry();

  await editEntry(entry, changes);

  await waitUntilFeedMatches(follower, []);
});

test('going private withdraws past items, and sharing again restores them', async () => {
  const { actor, follower, entry } = await createPublishedEntry();
  const userReference = adminFirestore.doc(`users/${actor.uid}`);

  await userReference.update({ listVisibility: 'private' });
  await waitUntilFeedMatches(follower, []);
  await publishListEntry({ before: null, after: entry });
  expect(await readFeed(follower)).toEqual([]);

  await userReference.update({ listVisibility: 'public' });
  await waitUntilFeedMatches(follower, [{ createdAt: entry.updatedAt }]);
});

test('repeated status changes, handled twice and in reverse, leave one item at its first time', async () => {
  const { actor, follower } = await createFollowedActor();
  const entry = await createTestListEntry(actor, buildFinishedFields());
  const secondWrite = await editEntry(entry, { status: 'want', finishedAt: null });
  const thirdWrite = await editEntry(secondWrite.after, {
    status: 'read',
    finishedAt: entry.finishedAt,
  });
  const reversedWrites = [thirdWrite, secondWrite, { before: null, after: entry }];

  for (const write of [...reversedWrites, ...reversedWrites]) {
    await publishListEntry(write);
  }

  expect(await readFeed(follower)).toMatchObject([{ createdAt: entry.updatedAt }]);
  await waitUntilProfileMatches(actor, { wantCount: 0, readCount: 1 });
});

test('progress into the next quarter updates the started item without moving it', async () => {
  const { actor, follower } = await createFollowedActor();
  const entry = await createTestListEntry(actor, buildStartedFields());
  await waitUntilFeedMatches(follower, [{ percent: 0 }]);
  const write = await editEntry(entry, { percent: 60 });

  await publishListEntry(write);

  expect(await readFeed(follower)).toMatchObject([{ percent: 50, createdAt: entry.updatedAt }]);
});

test('a page update within one quarter runs no query', async () => {
  const before = buildListEntry({ userId: 'reader', ...buildStartedFields(), percent: 25 });
  const querySpy = jest.spyOn(Query.prototype, 'where');

  await publishListEntry({
    before,
    after: { ...before, percent: 49, updatedAt: before.updatedAt + 1 },
  });

  expect(querySpy).not.toHaveBeenCalled();
});

test('a book that is being reread is counted as reading and as read', async () => {
  const { actor, entry } = await createPublishedEntry();
  const previousReads = [{ startedAt: null, finishedAt: entry.finishedAt }];

  await editEntry(entry, { ...buildStartedFields(), percent: 0, previousReads });

  await waitUntilProfileMatches(actor, { readingCount: 1, readCount: 1 });
});

describe('a batch', () => {
  async function writeBatch(userId: string, entries: ListEntry[]) {
    const batch = adminFirestore.batch();
    writeListEntryBatch(batch, userId, entries);
    await batch.commit();
  }

  test('is counted and indexed, and creates no feed item', async () => {
    const actor = await createStoredUser({ isLinked: true, listVisibility: 'public' });
    const follower = await createStoredUser({ isLinked: true });
    await createTestFollow(follower, actor);
    const entries = [{}, buildStartedFields(), buildFinishedFields()].map((fields) =>
      buildListEntry({ userId: actor.uid, isImported: true, ...fields }),
    );
    await writeBatch(actor.uid, entries);

    await publishListBatch(actor.uid, entries);

    await waitUntilProfileMatches(actor, { wantCount: 1, readingCount: 1, readCount: 1 });
    expect(await readFields(`publicEntries/${entries[0]?.id}`)).toMatchObject({ status: 'want' });
    expect(await readFeed(follower)).toEqual([]);
  });

  test('withdraws the item of a book that it makes private', async () => {
    const { actor, follower, entry } = await createPublishedEntry();

    await writeBatch(actor.uid, [{ ...entry, isPrivate: true }]);

    await waitUntilFeedMatches(follower, []);
  });
});

test('an entry of a user under deletion records no activity', async () => {
  const entry = await createTestListEntry({ uid: 'deleted' }, buildFinishedFields());

  await publishListEntry({ before: null, after: entry });

  expect(await readFields(`activities/${entry.id}_finished`)).toBeNull();
});
