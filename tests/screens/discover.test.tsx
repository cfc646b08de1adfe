import { fireEvent, screen } from '@testing-library/react-native';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { waitUntilFieldsMatch } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestListEntry } from '../support/listEntries';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { createTestFeedItem } from '../support/social';

test('the next book of a series is suggested until it is dismissed', async () => {
  const user = await createTestUser();
  await createTestListEntry(user, {
    book: getCatalogBook('Fourth Wing'),
    status: 'read',
    percent: 100,
  });
  await renderApp({ user, initialUrl: '/discover' });
  await screen.findByText('Next after Fourth Wing');

  await pressButton('Dismiss Iron Flame');

  await waitUntilFieldsMatch(`bookMarks/${user.uid}_${getCatalogBook('Iron Flame').id}`, {
    isDismissed: true,
  });
  expect(screen.queryByText('Next after Fourth Wing')).not.toBeOnTheScreen();
});

test('a book that a followed reader loved is suggested, and one that they did not is not', async () => {
  const user = await createTestUser();
  await createTestFeedItem({ userId: user.uid, book: getCatalogBook('Kindred'), rating: 5 });
  await createTestFeedItem({ userId: user.uid, book: getCatalogBook('Circe'), rating: 2 });

  await renderApp({ user, initialUrl: '/discover' });

  expect(await screen.findByText('Loved by readers you follow')).toBeOnTheScreen();
  expect(screen.getAllByText('Loved by elif.reads')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Add Kindred' })).toBeOnTheScreen();
});

test('a genre lists its books', async () => {
  await renderApp({ user: await createTestUser(), initialUrl: '/discover' });

  fireEvent.press(await screen.findByRole('radio', { name: 'Classics' }));

  expect(await screen.findByRole('button', { name: 'Add The Great Gatsby' })).toBeOnTheScreen();
});
