import { buildImportedBook } from '../../../tests/support/factories';
import type { Book } from './book';
import { mergeBookResults, searchBooks, splitBookQuery } from './searchBooks';

function buildBook(title: string, author = 'Ana Reyes'): Book {
  return buildImportedBook({ title, author, source: 'custom', genre: null });
}

test('searchBooks finds a title that has a typo, once', () => {
  const book = buildBook('Moss and Lantren');

  expect(searchBooks([book, buildBook('Moss Gardens'), book], 'moss lantern')).toEqual([book]);
});

test('searchBooks of no books finds nothing', () => {
  expect(searchBooks([], 'moss')).toEqual([]);
});

describe('mergeBookResults', () => {
  const noResults = { listedBooks: [], catalogBooks: [], customBooks: [] };

  test('puts a reader-added book with the exact title before looser catalog matches', () => {
    const [catalogBook, customBook] = [buildBook('Salt to the Sea'), buildBook('Salt')];

    expect(
      mergeBookResults('salt', {
        ...noResults,
        catalogBooks: [catalogBook],
        customBooks: [customBook],
      }),
    ).toEqual([customBook, catalogBook]);
  });

  test("keeps the catalog's book before a reader's of the same title", () => {
    const [catalogBook, customBook] = [buildBook('Dune', 'Frank Herbert'), buildBook('Dune')];

    expect(
      mergeBookResults('dune', {
        ...noResults,
        catalogBooks: [catalogBook],
        customBooks: [customBook],
      }),
    ).toEqual([catalogBook, customBook]);
  });

  test('omits another spelling of a listed book', () => {
    const [listedBook, customBook] = [
      buildBook('Salt'),
      buildBook('Salt: A Novel', 'Ana M. Reyes'),
    ];

    expect(
      mergeBookResults('salt', {
        ...noResults,
        listedBooks: [listedBook],
        customBooks: [customBook],
      }),
    ).toEqual([listedBook]);
  });
});

test.each([
  [' moss lantern ', { title: 'moss lantern', author: '' }],
  ['Salt by Ana Reyes', { title: 'Salt', author: 'Ana Reyes' }],
  ['Stand by Me', { title: 'Stand by Me', author: '' }],
  ['978-0-441-17271-9', { title: '', author: '' }],
])('splitBookQuery reads "%s"', (queryText, expectedFields) => {
  expect(splitBookQuery(queryText)).toEqual(expectedFields);
});
