import { setContentWarnings } from '../../functions/src/reviews';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { failRequests, goOffline, holdRequests } from '../../tests/support/browser/network';
import { buildBook } from '../../tests/support/factories';
import { createTestListEntry } from '../../tests/support/listEntries';
import { createReviewer } from '../../tests/support/reviews';
import { runCallable } from '../../tests/support/runCallable';
import { createTestFollow } from '../../tests/support/social';
import { createStoredUser } from '../../tests/support/users';
import { captureScreen } from './captureScreen';

test('ratings, reviews, content warnings and suggested readers', async ({ openApp }) => {
  const book = buildBook();
  const user = await createStoredUser({ isLinked: true });
  await createTestListEntry(user, { book, status: 'read', percent: 100, rating: 5 });
  const followee = await createReviewer({
    book,
    rating: 4,
    review: 'Slow for two hundred pages, and then I missed my stop.',
  });
  await createTestFollow(user, followee);
  await createTestFollow(user, await createReviewer({ book, status: 'reading', percent: 40 }));
  await createReviewer({ book, rating: 5, review: 'It goes on and on. '.repeat(40) });
  await createReviewer({ book, rating: 2.5 });
  const request = { bookId: book.id, warnings: ['death', 'addiction'] };
  await runCallable(setContentWarnings, followee, request);
  const page = await openApp({ user, path: `/book/${book.id}` });

  await page.getByText(/^Slow for two/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-book-page');
  await clickButton(page, 'Content warnings');
  await captureScreen(page, 'reviews-warnings');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Add content warnings');
  await captureScreen(page, 'reviews-add-warnings');
  await page.keyboard.press('Escape');

  await clickButton(page, 'All reviews: What readers say');
  await clickButton(page, `Like the review by ${followee.handle}, 0 likes`);
  await expect(page.getByRole('button', { name: /^Unlike/ })).toBeVisible();
  await captureScreen(page, 'reviews-all');

  await page.goto('/suggested-readers');
  await expect(page.getByText(/^You both loved/)).toBeVisible();
  await captureScreen(page, 'reviews-suggested-readers');
});

test('Reviews, loading, empty and offline', async ({ openApp }) => {
  const page = await openApp({ user: await createStoredUser() });
  await expect(page.getByText('Join a room to start talking.')).toBeVisible();
  const releaseRequests = await holdRequests(page, 'listBookReviews');
  await page.goto(`/reviews/${buildBook().id}`);
  await expect(page.getByRole('heading', { name: 'Reviews' })).toBeVisible();
  await captureScreen(page, 'reviews-loading');

  releaseRequests();
  await expect(page.getByText('No reviews yet.')).toBeVisible();
  await captureScreen(page, 'reviews-empty');

  await goOffline(page);
  await expect(page.getByText('Offline. Reconnect to like reviews.')).toBeVisible();
  await captureScreen(page, 'reviews-offline');
});

test('reviews that fail to load', async ({ openApp }) => {
  const user = await createStoredUser();
  const { bookId } = await createTestListEntry(user);
  const page = await openApp({ user });
  await expect(page.getByRole('tab', { name: 'My List' })).toBeVisible();
  await failRequests(page, 'getBookCommunity');
  await failRequests(page, 'listBookReviews');

  await page.goto(`/book/${bookId}`);
  await page.getByText('Ratings and reviews didn’t load.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-book-page-error');

  await page.goto(`/reviews/${bookId}`);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'reviews-error');
});
