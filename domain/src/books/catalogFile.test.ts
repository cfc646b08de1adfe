import { parseCatalog, serializeCatalog } from './catalogFile';

const CATALOG_TEXT =
  '{"formatVersion":1,"rows":[["id1","Dune","Frank Herbert",1965,"science-fiction",null,"Dune #1",["Duna"],[]]]}';

test('parseCatalog reads a row into a record', () => {
  expect(parseCatalog(CATALOG_TEXT)).toEqual([
    {
      book: {
        id: 'id1',
        source: 'catalog',
        title: 'Dune',
        author: 'Frank Herbert',
        year: 1965,
        genre: 'science-fiction',
        totalPages: null,
        hasCover: false,
      },
      series: 'Dune #1',
      alternateTitles: ['Duna'],
      alternateAuthors: [],
    },
  ]);
});

test('serializeCatalog is the inverse of parseCatalog', () => {
  expect(serializeCatalog(parseCatalog(CATALOG_TEXT))).toBe(CATALOG_TEXT);
});

test.each([
  ['another format version', CATALOG_TEXT.replace(':1,', ':2,'), 'formatVersion'],
  ['an unknown genre', CATALOG_TEXT.replace('science-fiction', 'sagas'), 'catalog rows'],
  ['a truncated file', CATALOG_TEXT.slice(0, 40), 'JSON'],
])('parseCatalog rejects %s', (_, text, expectedMessage) => {
  expect(() => parseCatalog(text)).toThrow(expectedMessage);
});
