import '../support/separateProject';

import { type Book, type BookCommunity, DAY_MS, type ReviewPage } from '@inkgrove/domain';

import {
  getBookCommunity,
  listBookReviews,
  setContentWarnings,
  setReviewLike,
} from '../../functions/src/reviews';
import { syncPublicList } from '../../functions/src/reviews/publicEntries';
import { migration } from '../../scripts/migrate/migrations/062-index-public-entries';
import { runMigrations } from '../../scripts/migrate/runMigrations';
import { adminFirestore } from '../support/admin';
import { buildBook } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { createReviewer } from '../support/reviews';
import { runCallable } from '../support/runCallable';
import { createTestBlock, createTestFollow } from '../support/social';
import { createStoredUser } from '../support/users';

let book: Book;
let viewer: Awaited<ReturnType<typeof createStoredUser>>;

beforeEach(async () => {
  book = buildBook();
  viewer = await createStoredUser({ isLinked: true });
});

function readCommunity(user: { id: string } = viewer) {
  return runCallable(getBookCommunity, user, { bookId: book.id }) as Promise<BookCommunity>;
}

function readReviewPage(cursor: ReviewPage['nextCursor']) {
  return runCallable(listBookReviews, viewer, { bookId: book.id, cursor }) as Promise<ReviewPage>;
}

describe('the rating', () => {
  test('counts public lists only, and no private book', async () => {
    await createReviewer({ book, rating: 5 });
    await createReviewer({ book, rating: 3.5 });
    await createReviewer({ book });
    await createReviewer({ book, rating: 1, isPrivate: true });
    const followee = await createReviewer({ book, rating: 1 }, { listVisibility: 'followers' });
    await createTestFollow(viewer, followee);

    expect((await readCommunity()).rating).toEqual({
      average: 4.25,
      count: 2,
      spread: [0, 0, 0, 1, 1],
    });
  });

  test.each([
    ['loses a list that stops being public', 'public', 'followers', null],
    ['gains a list that becomes public', 'private', 'public', 4],
  ] as const)('%s', async (_description, listVisibility, newVisibility, expectedAverage) => {
    const { id } = await createReviewer({ book, rating: 4 }, { listVisibility });

    await adminFirestore.doc(`users/${id}`).update({ listVisibility: newVisibility });
    await syncPublicList(id);

    expect((await readCommunity()).rating?.average ?? null).toBe(expectedAverage);
  });

  test('includes an entry from before the index, after the migration', async () => {
    const owner = await createStoredUser({ isLinked: true, listVisibility: 'public' });
    await createTestListEntry(owner, { book, rating: 4 });

    await runMigrations([migration], () => undefined);

    expect((await readCommunity()).rating).toMatchObject({ count: 1 });
  });
});

describe('reviews', () => {
  test('of followees come first, also from a followers-only list', async () => {
    const followee = await createReviewer(
      { book, review: 'Mine' },
      { listVisibility: 'followers' },
    );
    await createTestFollow(viewer, followee);
    await createReviewer({ book, review: 'Public' });
    await createReviewer({ book, review: 'Closed' }, { listVisibility: 'followers' });

    expect(await readCommunity()).toMatchObject({
      followees: [{ handle: followee.handle, status: 'read' }],
      reviews: [{ review: 'Mine' }, { review: 'Public' }],
    });
  });

  test('of a followee are found among 200 other followees', async () => {
    const followee = await createReviewer(
      { book, review: 'Mine' },
      { listVisibility: 'followers' },
    );
    const followeeIds = Array.from({ length: 200 }, (_, index) => `followee${index}`);
    await adminFirestore.doc(`followeeIndexes/${viewer.id}`).set({ followeeIds });
    await createTestFollow(viewer, followee);

    expect((await readCommunity()).followees).toMatchObject([{ userId: followee.id }]);
  });

  test.each<[string, (id: string, entryId: string) => Promise<unknown>]>([
    [
      'a private list',
      (id) => adminFirestore.doc(`users/${id}`).update({ listVisibility: 'private' }),
    ],
    [
      'a private book',
      (_id, entryId) => adminFirestore.doc(`listEntries/${entryId}`).update({ isPrivate: true }),
    ],
    [
      'a suspension',
      (id) =>
        adminFirestore.doc(`users/${id}`).update({ suspendedUntil: new Date(Date.now() + DAY_MS) }),
    ],
    ['a block by the author', (id) => createTestBlock({ id }, viewer)],
    ['a block of the author', (id) => createTestBlock(viewer, { id })],
  ])('are withdrawn by %s, before any trigger has run', async (_description, applyChange) => {
    const author = await createReviewer({ book, review: 'Superb.' });
    await createTestFollow(viewer, author);
    expect((await readCommunity()).reviews).toHaveLength(1);

    await applyChange(author.id, author.entry.id);

    expect(await readCommunity()).toMatchObject({ followees: [], reviews: [] });
  });

  test('start with those of followees, each once, on the first page', async () => {
    await createTestFollow(viewer, await createReviewer({ book, review: 'Mine', updatedAt: 1 }));
    await createReviewer({ book, review: 'Public', rating: 4 });

    expect(await readReviewPage(null)).toMatchObject({
      rating: { count: 1 },
      reviews: [{ review: 'Mine' }, { review: 'Public' }],
    });
  });

  test('continue on a second page, without a gap among equal times', async () => {
    const updatedAt = Date.now();
    await Promise.all(
      Array.from({ length: 11 }, () => createReviewer({ book, review: 'Good.', updatedAt })),
    );
    const { reviews, nextCursor } = await readReviewPage(null);

    const page = await readReviewPage(nextCursor);

    expect(new Set([...reviews, ...page.reviews].map(({ userId }) => userId)).size).toBe(11);
    expect(page.nextCursor).toBeNull();
  });
});

describe('a like', () => {
  function setLike(user: { id: string }, author: { id: string }, isLiked = true) {
    return runCallable(setReviewLike, user, { bookId: book.id, authorId: author.id, isLiked });
  }

  test('counts once, and can be taken back', async () => {
    const author = await createReviewer({ book, review: 'Superb.' });

    await setLike(viewer, author);
    await setLike(viewer, author);
    expect((await readCommunity()).reviews).toMatchObject([{ likeCount: 1, isLiked: true }]);

    await setLike(viewer, author, false);
    expect((await readCommunity()).reviews).toMatchObject([{ likeCount: 0, isLiked: false }]);
  });

  test.each([
    ['an anonymous user', {}, 'public', 'account_not_linked'],
    [
      'a suspended user',
      { isLinked: true, suspendedUntil: Date.now() + DAY_MS },
      'public',
      'account_suspended',
    ],
    ['a user who cannot read the review', { isLinked: true }, 'followers', 'review_not_found'],
  ] as const)('is refused to %s', async (_description, userOptions, listVisibility, reason) => {
    const author = await createReviewer({ book, review: 'Superb.' }, { listVisibility });

    await expect(setLike(await createStoredUser(userOptions), author)).rejects.toMatchObject({
      details: { reason },
    });
  });
});

describe('content warnings', () => {
  function setWarnings(user: { id: string }, warnings: string[]) {
    return runCallable(setContentWarnings, user, { bookId: book.id, warnings });
  }

  test('are counted by reader, most often given first', async () => {
    const [firstUser, secondUser] = [
      await createReviewer({ book }),
      await createReviewer({ book }),
    ];
    await setWarnings(firstUser, ['addiction']);
    await setWarnings(firstUser, ['abuse', 'violence']);
    await setWarnings(secondUser, ['violence']);

    expect(await readCommunity(secondUser)).toMatchObject({
      warningCounts: [
        { warning: 'violence', count: 2 },
        { warning: 'abuse', count: 1 },
      ],
      ownWarnings: ['violence'],
    });
  });

  test.each([
    ['of an unfinished book', 'reading', 'death', 'book_not_finished'],
    ['outside the fixed list', 'read', 'free text', 'invalid_request'],
  ] as const)('%s are refused', async (_description, status, warning, reason) => {
    const user = await createReviewer({ book, status });

    await expect(setWarnings(user, [warning])).rejects.toMatchObject({ details: { reason } });
  });
});
