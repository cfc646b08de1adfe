import { buildBook } from '../../../tests/support/factories';
import { type CatalogRecord, parseCatalog, serializeCatalog } from './catalogFile';
import { loadCatalog } from './createCatalog';

const record: CatalogRecord = {
  book: buildBook({
    source: 'catalog',
    title: 'Dune',
    author: 'Frank Herbert',
    series: { name: 'Dune', number: 1 },
    isbns: ['9780441172719'],
  }),
  alternateTitles: ['Duna'],
  alternateAuthors: [],
};
const bytes = serializeCatalog([record]);

test('parseCatalog is the inverse of serializeCatalog', () => {
  expect(parseCatalog(bytes)).toEqual([{ ...record, rank: 0 }]);
});

test('loadCatalog finds a book by its id', () => {
  expect(loadCatalog(bytes).getBook(record.book.id)).toEqual(record.book);
});

test('another key of a book is not its id', () => {
  expect(loadCatalog(bytes).getBook('9780441172719')).toBeNull();
});

test.each(['9780441172719', '978-0-441-17271-9', '0441172717'])(
  'the ISBN %s finds its book',
  (query) => {
    expect(loadCatalog(bytes).search(query, 5)).toEqual([record.book]);
  },
);

test.each([
  ['a truncated file', bytes.subarray(0, bytes.length - 40)],
  ['a JSON file', new TextEncoder().encode('{"formatVersion":1,"rows":[]}')],
])('loadCatalog rejects %s', (_, invalidBytes) => {
  expect(() => loadCatalog(invalidBytes)).toThrow();
});

test.each([
  [['Dune', 'The Dune Encyclopedia'], 'the dune', 'Dune'],
  [['Dune', 'Dune Book Club Guide'], 'dune book', 'Dune'],
  [['A Court of Mist and Fury', 'Court'], 'a court of', 'A Court of Mist and Fury'],
])('of %j, the better-known book is found first by %j', (titles, query, expectedTitle) => {
  const records = titles.map((title) => ({
    ...record,
    book: buildBook({ title }),
    alternateTitles: [],
  }));

  expect(loadCatalog(serializeCatalog(records)).search(query, 1)[0]?.title).toBe(expectedTitle);
});
