import { fireEvent, screen } from '@testing-library/react-native';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { createTestUser } from '../support/createTestUser';
import { buildFinishedFields, buildImportedBook } from '../support/factories';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

test('finishing a book offers the next in its series', async () => {
  const user = await createTestUser();
  const book = getCatalogBook('Fourth Wing');
  await createTestListEntry(user, { book, status: 'reading' });
  await renderApp({ user, initialUrl: `/book/${book.id}` });

  fireEvent.press(await screen.findByRole('tab', { name: 'Read' }));
  await screen.findByText('How was Fourth Wing?');
  await pressByLabel('Add Iron Flame');

  const entry = await waitUntil(() => readListEntry(user, getCatalogBook('Iron Flame').id));
  expect(entry.status).toBe('want');
});

test("the page of an imported series lists its books in order, with the reader's status", async () => {
  const user = await createTestUser();
  const firstBook = buildImportedBook({ title: 'Ebb', series: { name: 'Slack Water', number: 1 } });
  const secondBook = buildImportedBook({
    title: 'Flood',
    series: { name: 'Slack Water', number: 2 },
  });
  await createTestListEntry(user, { book: secondBook });
  await createTestListEntry(user, { book: firstBook, ...buildFinishedFields() });
  await renderApp({ user, initialUrl: `/book/${secondBook.id}` });

  await pressByLabel('See all: In this series');

  expect(await screen.findByText('You’ve read 1 of 2 books')).toBeOnTheScreen();
  expect(
    screen.getAllByLabelText(/ by Ana Reyes$/).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Ebb by Ana Reyes', 'Flood by Ana Reyes']);
});

test("the author's name opens their other books", async () => {
  const book = getCatalogBook('Piranesi');
  await renderApp({ user: await createTestUser(), initialUrl: `/book/${book.id}` });

  fireEvent.press(await screen.findByRole('link', { name: 'Susanna Clarke' }));

  expect(await screen.findByLabelText(/^Jonathan Strange .* by Susanna Clarke$/)).toBeOnTheScreen();
});
