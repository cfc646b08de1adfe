import { DAY_MS } from '@inkgrove/domain';
import { doc, getDoc } from 'firebase/firestore';

import { awardListEntryStars } from '../../functions/src/reading-list/awardListEntryStars';
import { createConflict } from '../support/accountConflict';
import { adminFirestore, readFields, writeDocument } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { getTokenUid } from '../support/signInCodes';

test('mergeAccount copies the list and signs in without a second code', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const { bookId } = await createTestListEntry(source, {
    status: 'reading',
    currentPage: 150,
    percent: 50,
  });

  const { token } = await mergeAccount();

  expect(getTokenUid(token)).toBe(target.uid);
  expect(await readFields(`listEntries/${target.uid}_${bookId}`)).toMatchObject({
    userId: target.uid,
    status: 'reading',
    currentPage: 150,
  });
  expect(await readFields(`publicProfiles/${target.uid}`)).toMatchObject({ readingCount: 1 });
});

test('mergeAccount moves no stars, and the copied entries earn none', async () => {
  const { source, target, mergeAccount } = await createConflict({ stars: 40 }, { stars: 3 });
  const { bookId } = await createTestListEntry(source, { status: 'read' });

  await mergeAccount();
  await awardListEntryStars(`${target.uid}_${bookId}`);

  expect(await readFields(`users/${target.uid}`)).toMatchObject({ stars: 3 });
});

test('mergeAccount keeps the target’s entry for a book on both lists', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const book = buildBook();
  await createTestListEntry(source, { book, status: 'want' });
  const { id } = await createTestListEntry(target, { book, status: 'read', rating: 4.5 });

  await mergeAccount();

  expect(await readFields(`listEntries/${id}`)).toMatchObject({ status: 'read', rating: 4.5 });
});

test('mergeAccount brings the rating and review of a book on both lists, and earns no stars', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const review = { rating: 4, review: 'Slow, then wonderful.' };
  const { book } = await createTestListEntry(source, { status: 'read', ...review });
  const { id } = await createTestListEntry(target, { book, status: 'want' });

  await mergeAccount();
  await awardListEntryStars(id);

  expect(await readFields(`listEntries/${id}`)).toMatchObject({ status: 'read', ...review });
  expect(await readFields(`starEvents/${target.uid}_finish_book_${book.id}`)).toBeNull();
});

test.each([
  ['private', 'followers', undefined, true],
  ['followers', 'public', undefined, true],
  ['followers', 'followers', undefined, false],
  ['private', 'public', false, false],
] as const)(
  'merging a %s list into a %s one with shouldKeepBooksPrivate %s gives isPrivate %s',
  async (sourceVisibility, targetVisibility, shouldKeepBooksPrivate, isPrivate) => {
    const { source, target, mergeAccount } = await createConflict(
      { listVisibility: sourceVisibility },
      { listVisibility: targetVisibility },
    );
    const { bookId } = await createTestListEntry(source);

    await mergeAccount(shouldKeepBooksPrivate === undefined ? {} : { shouldKeepBooksPrivate });

    expect(await readFields(`listEntries/${target.uid}_${bookId}`)).toMatchObject({ isPrivate });
  },
);

test('a review that is merged into a suspended account is not readable by others', async () => {
  const { source, target, mergeAccount } = await createConflict(
    {},
    { listVisibility: 'public', suspendedUntil: Date.now() + DAY_MS },
  );
  const { bookId } = await createTestListEntry(source, { status: 'read', review: 'An insult' });
  const otherUser = await createTestUser();

  await mergeAccount({ shouldKeepBooksPrivate: false });

  const readPromise = getDoc(doc(otherUser.firestore, `listEntries/${target.uid}_${bookId}`));
  await expect(readPromise).rejects.toMatchObject({ code: 'permission-denied' });
});

test('mergeAccount copies the reader’s own cover photo', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const { id, bookId } = await createTestListEntry(source, { ownCoverId: 'photo1' });
  await writeDocument(`entryCovers/${id}`, { userId: source.uid, coverId: 'photo1' });

  await mergeAccount();

  expect(await readFields(`entryCovers/${target.uid}_${bookId}`)).toEqual({
    userId: target.uid,
    coverId: 'photo1',
  });
});

test('mergeAccount replaces a tombstone on the target’s list', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const { book } = await createTestListEntry(source);
  const { id } = await createTestListEntry(target, { book, deletedAt: Date.now() });

  await mergeAccount();

  expect(await readFields(`listEntries/${id}`)).toMatchObject({ deletedAt: null });
});

test('mergeAccount skips an entry that the source removed', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const { bookId } = await createTestListEntry(source, { deletedAt: Date.now() });

  await mergeAccount();

  expect(await readFields(`listEntries/${target.uid}_${bookId}`)).toBeNull();
});

test('a review that is too long to append goes to the journal whole, once', async () => {
  const { source, target, mergeAccount } = await createConflict();
  const { book } = await createTestListEntry(source, { review: 'Second thoughts' });
  const { id } = await createTestListEntry(target, { book, review: 'a'.repeat(19_999) });

  await mergeAccount();
  await mergeAccount();

  const { docs } = await adminFirestore
    .collection('journalEntries')
    .where('userId', '==', target.uid)
    .get();
  expect(docs.map((note) => note.get('entry.text'))).toEqual(['Second thoughts']);
  expect(await readFields(`listEntries/${id}`)).toMatchObject({ review: 'a'.repeat(19_999) });
});
