import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { createTestUser } from '../support/createTestUser';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

test.each([
  ['Add to Want to read', 'want'],
  ['Start reading', 'reading'],
  ['Already read', 'read'],
])('"%s" adds the book with status %s', async (buttonLabel, expectedStatus) => {
  const user = await createTestUser();
  const book = getCatalogBook('Dune');
  await renderApp({ user, initialUrl: `/book/${book.id}` });

  await pressByLabel(buttonLabel);

  const entry = await waitUntil(() => readListEntry(user, book.id));
  expect(entry.status).toBe(expectedStatus);
});

test('an imported book outside the catalog links to the genre rooms', async () => {
  const user = await createTestUser();
  const { bookId } = await createTestListEntry(user, {
    book: { ...getCatalogBook('Dune'), id: randomUUID(), source: 'imported' },
  });
  await renderApp({ user, initialUrl: `/book/${bookId}` });

  await pressByLabel('Talk in a genre room');

  expect(await screen.findByText('Literary Fiction')).toBeOnTheScreen();
});
