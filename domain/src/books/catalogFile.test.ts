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
  expect(parseCatalog(bytes)).toEqual([record]);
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
