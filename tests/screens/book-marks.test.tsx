import { type BookMarks, type ListEntry, NO_BOOK_MARKS } from '@inkgrove/domain';
import { screen } from '@testing-library/react-native';

import { writeDocument } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';

type MarkedBook = [title: string, fields: Partial<ListEntry>, marks?: Partial<BookMarks>];

async function renderMarkedBooks(initialUrl: string, books: MarkedBook[]) {
  const user = await createTestUser();
  for (const [title, fields, marks] of books) {
    const { id, bookId } = await createTestListEntry(user, {
      book: buildBook({ title }),
      isImported: true,
      ...fields,
    });
    const document = { userId: user.uid, bookId, updatedAt: 1, syncedAt: Date.now() };
    await writeDocument(`bookMarks/${id}`, { ...NO_BOOK_MARKS, ...marks, ...document });
  }
  await renderApp({ user, initialUrl });
}

test('a tag does not count a removed book', async () => {
  await renderMarkedBooks('/tags', [
    ['Beloved', { deletedAt: 1000 }, { tags: ['gift'] }],
    ['Kindred', {}, { tags: ['gift'] }],
  ]);

  expect(await screen.findByText('1 book')).toBeOnTheScreen();
});

test('a deleted tag leaves every book', async () => {
  await renderMarkedBooks('/tags', [
    ['Beloved', { deletedAt: 1000 }, { tags: ['gift'] }],
    ['Kindred', {}, { tags: ['gift'] }],
  ]);
  await screen.findByText('1 book');

  await pressByLabel(/^gift/);
  await pressByLabel('Delete tag');
  await pressByLabel('Delete');

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

test('a book moves up in Up next', async () => {
  await renderMarkedBooks('/list', [
    ['Beloved', {}, { upNextRank: 0 }],
    ['Kindred', {}, { upNextRank: 1 }],
  ]);

  await pressByLabel('Move Kindred up');

  expect(await screen.findByLabelText(/^Kindred by .*, number 1 in Up next$/)).toBeOnTheScreen();
});

test('a cover in the grid opens its progress form', async () => {
  const titles = ['Kindred', 'Beloved', 'Piranesi', 'Emma'];
  await renderMarkedBooks(
    '/list',
    titles.map((title, index) => [title, { status: 'reading', updatedAt: index }]),
  );
  await pressByLabel('Show as covers');
  await screen.findByLabelText('Show as rows');

  await pressByLabel('Update progress in Kindred');

  expect(await screen.findByLabelText('Current page')).toBeOnTheScreen();
});
