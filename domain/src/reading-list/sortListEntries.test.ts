import { buildBook, buildListEntry } from '../../../tests/support/factories';
import { sortListEntries } from './sortListEntries';

const readEntries = [
  { title: 'The Hobbit', author: 'J. R. R. Tolkien', finishedAt: null, totalPages: 310, rating: 4 },
  {
    title: 'Émile',
    author: 'Jean-Jacques Rousseau',
    finishedAt: '2024-01-02',
    totalPages: null,
    rating: null,
  },
  {
    title: 'Good Omens',
    author: 'Terry Pratchett and Neil Gaiman',
    finishedAt: '2025-06-01',
    totalPages: 412,
    rating: 4.25,
  },
  {
    title: 'Kindred',
    author: 'Octavia Butler',
    finishedAt: '2023-09-30',
    totalPages: 264,
    rating: 5,
  },
].map(({ title, author, ...fields }) =>
  buildListEntry({ userId: 'ana', status: 'read', book: buildBook({ title, author }), ...fields }),
);

test.each([
  ['recent', ['Good Omens', 'Émile', 'Kindred', 'The Hobbit']],
  ['title', ['Émile', 'Good Omens', 'The Hobbit', 'Kindred']],
  ['author', ['Kindred', 'Good Omens', 'Émile', 'The Hobbit']],
  ['length', ['Kindred', 'The Hobbit', 'Good Omens', 'Émile']],
  ['rating', ['Kindred', 'Good Omens', 'The Hobbit', 'Émile']],
] as const)('sorts read entries by %s', (sortOrder, expectedTitles) => {
  expect(sortListEntries(readEntries, sortOrder).map(({ book }) => book.title)).toEqual(
    expectedTitles,
  );
});

test('recent puts the last edited Reading entry first', () => {
  const lastAdded = buildListEntry({ userId: 'ana', status: 'reading', addedAt: 2, updatedAt: 2 });
  const lastEdited = buildListEntry({ userId: 'ana', status: 'reading', addedAt: 1, updatedAt: 3 });

  expect(sortListEntries([lastAdded, lastEdited], 'recent')).toEqual([lastEdited, lastAdded]);
});
