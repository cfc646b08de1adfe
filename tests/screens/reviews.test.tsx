import { screen } from '@testing-library/react-native';

import { buildBook } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { pressButton } from '../support/pressButton';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createReviewer } from '../support/reviews';
import { createStoredUser } from '../support/users';

const SPOILER_FIELDS = { rating: 4, review: 'The gardener did it.', hasSpoilers: true };

async function openReviewedBook(status: 'want' | 'read') {
  const book = buildBook();
  const author = await createReviewer({ book, ...SPOILER_FIELDS });
  const user = await createStoredUser({ isLinked: true });
  await createTestListEntry(user, { book, status, percent: status === 'read' ? 100 : 0 });
  await renderApp({ user, initialUrl: `/book/${book.id}` });
  return author;
}

test('a spoiler review is covered for a reader who has not finished', async () => {
  await openReviewedBook('want');

  expect(await screen.findByText('Show review with spoilers')).toBeOnTheScreen();
  expect(screen.getByText('1 public rating')).toBeOnTheScreen();
  expect(screen.queryByText('The gardener did it.')).toBeNull();
  expect(screen.queryByText('Add content warnings')).toBeNull();
});

test('a reader who has finished reads a spoiler review, and likes it under All reviews', async () => {
  const { handle } = await openReviewedBook('read');
  expect(await screen.findByText('The gardener did it.')).toBeOnTheScreen();
  await pressButton('All reviews: What readers say');

  await pressButton(`Like the review by ${handle}, 0 likes`);

  expect(await screen.findByLabelText(`Unlike the review by ${handle}, 1 like`)).toBeOnTheScreen();
});

test('an added content warning is shown only behind a tap', async () => {
  await openReviewedBook('read');
  await pressByLabel('Add content warnings');
  await pressByLabel('Death or grief');
  await pressButton('Save warnings');
  await screen.findByText('Edit your warnings');
  expect(screen.queryByText('Death or grief')).toBeNull();

  await pressByLabel('Content warnings');

  expect(await screen.findByText('Death or grief')).toBeOnTheScreen();
});

test('Readers like you gives the reason for a suggestion, with Follow enabled from the start', async () => {
  const book = buildBook({ title: 'Tidewrack' });
  await createReviewer({ book, rating: 5 });
  const user = await createStoredUser({ isLinked: true });
  await createTestListEntry(user, { book, status: 'read', percent: 100, rating: 5 });

  await renderApp({ user, initialUrl: '/suggested-readers' });

  expect(await screen.findByText('You both loved Tidewrack · 1 book in common')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^Follow /, disabled: true })).toEqual([]);
});
