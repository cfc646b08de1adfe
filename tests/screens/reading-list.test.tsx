import { DAY_MS } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { adminFirestore } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildBook, buildListEntry } from '../support/factories';
import { createTestListEntry, readListEntry, writeListEntries } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { waitUntilPasses } from '../support/waitUntil';

test('My List keeps unfinished books in a collapsed group', async () => {
  const user = await createTestUser();
  await createTestListEntry(user, {
    book: buildBook({ title: 'Ulysses' }),
    status: 'reading',
    isAbandoned: true,
  });
  await renderApp({ user, initialUrl: '/list' });
  await screen.findByLabelText('Did not finish');
  expect(screen.queryByLabelText(/^Ulysses by/)).toBeNull();

  await pressByLabel('Did not finish');

  expect(await screen.findByLabelText(/^Ulysses by/)).toBeOnTheScreen();
});

/** Leaves the app on My List, offline, with an unsent review of Kindred. */
async function writeReviewOffline(review: string) {
  const user = await createTestUser();
  const entry = await createTestListEntry(user, {
    book: buildBook({ title: 'Kindred' }),
    status: 'read',
    isImported: true,
  });
  const app = await renderApp({ user, initialUrl: '/list' });
  await pressByLabel(/^Kindred by/);
  await pressByLabel(/^Rate and review/);
  app.connectivity.setOnline(false);
  fireEvent.changeText(await screen.findByLabelText('Review (optional)'), review);
  await pressByLabel('Save review');
  await screen.findByLabelText('Edit review');
  await pressByLabel('Back');

  const expectStoredReview = (expectedReview: string) =>
    waitUntilPasses(async () =>
      expect(await readListEntry(user, entry.bookId)).toMatchObject({ review: expectedReview }),
    );
  return { app, user, entry, expectStoredReview };
}

test('My List counts the changes that wait for a connection', async () => {
  await writeReviewOffline('From the phone.');

  expect(await screen.findByText('Offline. 1 change waiting to sync.')).toBeOnTheScreen();
});

test.each([
  ['Use this instead', 'From the phone.'],
  ['Keep both', 'From the tablet.\n\nFrom the phone.'],
])('"%s" saves a review that lost to another device', async (buttonLabel, expectedReview) => {
  const { app, entry, expectStoredReview } = await writeReviewOffline('From the phone.');
  await writeListEntries([{ ...entry, review: 'From the tablet.', updatedAt: Date.now() + 1000 }]);
  app.connectivity.setOnline(true);

  await pressByLabel('Two versions of your review of Kindred');
  await pressByLabel(buttonLabel);

  await expectStoredReview(expectedReview);
  expect(screen.queryByLabelText(/^Two versions/)).toBeNull();
});

test('a refused review is shown on My List, and Try again sends it', async () => {
  const { app, user, expectStoredReview } = await writeReviewOffline('From the phone.');
  const userReference = adminFirestore.doc(`users/${user.uid}`);
  await userReference.update({ suspendedUntil: new Date(Date.now() + DAY_MS) });
  app.connectivity.setOnline(true);
  await pressByLabel('1 change couldn’t be synced');
  await screen.findByText('From the phone.');
  await userReference.update({ suspendedUntil: null });

  await pressByLabel('Try again');

  await expectStoredReview('From the phone.');
});

async function renderReadingBooks(titles: string[]) {
  const user = await createTestUser();
  const entries = titles.map((title, index) =>
    buildListEntry({
      userId: user.uid,
      book: buildBook({ title }),
      status: 'reading',
      isImported: true,
      updatedAt: 1000 - index,
    }),
  );
  await writeListEntries(entries);
  await renderApp({ user, initialUrl: '/list' });
}

test('a book other than the last edited is updated from its row', async () => {
  await renderReadingBooks(['Beloved', 'Kindred']);

  await pressByLabel('Update progress in Kindred');
  fireEvent.changeText(await screen.findByLabelText('Current page'), '150');
  await pressByLabel('Save progress');

  expect(await screen.findByText('Page 150 of 300')).toBeOnTheScreen();
});

test('books that were tagged together are found by that tag', async () => {
  await renderReadingBooks(['Beloved', 'Kindred', 'Piranesi', 'Emma']);
  await pressByLabel('Tag several books');
  await pressByLabel(/^Kindred by/);
  await pressByLabel(/^Emma by/);
  await pressByLabel('Tag 2 books');
  fireEvent.changeText(await screen.findByLabelText('New tag'), 'gift');
  await pressByLabel('Add tag');
  await pressByLabel('Done');

  await pressByLabel('Filter');
  fireEvent.press(await screen.findByRole('radio', { name: 'gift' }));
  await pressByLabel('Show books');

  expect(await screen.findByText('2 books')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Piranesi by/)).toBeNull();
});
