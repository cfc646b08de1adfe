import { z } from 'zod';

import { buildSearchIndex } from './buildSearchIndex';
import type { IndexFormat } from './IndexFormat';
import { openSearchIndex } from './openSearchIndex';

const TEXT_FORMAT: IndexFormat<string, 'length'> = {
  name: 'texts 1',
  toRow: (text) => text,
  parseRow: (row) => z.string().parse(row),
  getSearchFields: (text) => text.split(' / '),
  getKeys: (text) => [text],
  columns: { length: (text) => text.length },
};

function indexTexts(texts: string[]) {
  return openSearchIndex(buildSearchIndex(texts, TEXT_FORMAT), TEXT_FORMAT);
}

function searchTexts(texts: string[], query: string, limit = 10) {
  return indexTexts(texts).search(query, { limit });
}

test('terms match word prefixes in any field and order', () => {
  const texts = ['Dune / Frank Herbert', 'The Fog / James Herbert'];

  expect(searchTexts(texts, 'herb du')).toEqual(['Dune / Frank Herbert']);
});

test('a whole field ranks above a phrase, and a phrase above scattered terms', () => {
  const texts = ['Watch the Night', 'Night Watchman', 'Night Watch'];

  expect(searchTexts(texts, 'night watch')).toEqual([
    'Night Watch',
    'Night Watchman',
    'Watch the Night',
  ]);
});

test('equally relevant items keep their order, up to the limit', () => {
  expect(searchTexts(['Hunger', 'Hobbit', 'Help'], 'h', 2)).toEqual(['Hunger', 'Hobbit']);
});

test('an item with several matching words appears once', () => {
  expect(searchTexts(['Sense and Sensibility'], 'sens')).toEqual(['Sense and Sensibility']);
});

test.each([
  ['a missing letter', 'harry poter'],
  ['an extra letter', 'harrry potter'],
  ['a wrong first letter', 'garry potter'],
  ['transposed letters', 'hrary potter'],
  ['a missing space', 'harrypotter'],
  ['a stray space', 'har ry potter'],
  ['a letter in place of a space', 'harrybpotter'],
  ['a misplaced space', 'harr ypotter'],
  ['a typo in each of two words', 'hary poter'],
  ['a typo that forms another indexed word', 'hurry potter'],
])('a query with %s finds its item', (_, query) => {
  expect(searchTexts(['Hurry Home', 'Harry Potter'], query)).toEqual(['Harry Potter']);
});

test('a typo is corrected in a word that is still being typed', () => {
  expect(searchTexts(['Frankenstein'], 'frankest')).toEqual(['Frankenstein']);
});

test('a corrected match ranks below a direct one', () => {
  expect(searchTexts(['Red June', 'Dune of Red Sand'], 'red dune')).toEqual([
    'Dune of Red Sand',
    'Red June',
  ]);
});

test('a query that matches as a phrase is not corrected', () => {
  expect(searchTexts(['June', 'Dune'], 'dune')).toEqual(['Dune']);
});

test('a number is not corrected to another number', () => {
  expect(searchTexts(['1984'], '1985')).toEqual([]);
});

test('Japanese text matches from the middle of a title', () => {
  expect(searchTexts(['海辺のカフカ', 'ノルウェイの森'], 'カフカ')).toEqual(['海辺のカフカ']);
});

test.each(['', '  ', '(.*', '|', 'zzzzzz'])('the query %j finds nothing', (query) => {
  expect(searchTexts(['Dune'], query)).toEqual([]);
});

test('a whole field is found behind more phrase matches than the limit', () => {
  const texts = ['Dune Messiah', 'Dune Road', 'Dune Sea', 'Dune'];

  expect(searchTexts(texts, 'dune', 1)).toEqual(['Dune']);
});

test('spaced initials match joined ones', () => {
  expect(searchTexts(['J.R.R. Tolkien'], 'j r r tolkien')).toEqual(['J.R.R. Tolkien']);
});

test('a Cyrillic typo is corrected', () => {
  expect(searchTexts(['Мастер и Маргарита'], 'маргорита')).toEqual(['Мастер и Маргарита']);
});

test('correctsTypos: false returns only direct matches', () => {
  expect(indexTexts(['York']).search('cork', { limit: 5, correctsTypos: false })).toEqual([]);
});

test('getCost replaces the order by relevance', () => {
  const index = indexTexts(['Library', 'City Library', 'City Museum']);
  const lengths = index.getColumn('length');

  const results = index.search('library', {
    limit: 5,
    getCost: (itemIndex) => -(lengths[itemIndex] ?? 0),
  });

  expect(results).toEqual(['City Library', 'Library']);
});

test('findByKey tells apart two keys with the same hash', () => {
  expect(indexTexts(['costarring', 'liquid']).findByKey('liquid')).toEqual(['liquid']);
});

test('findByField returns only the items with that whole field', () => {
  const index = indexTexts(['New York', 'Jorvik / York', 'Yorkton']);

  expect(index.findByField('YORK')).toEqual(['Jorvik / York']);
});

test('an index with more items and terms than 16 bits can number finds the last one', () => {
  const texts = Array.from({ length: 2 ** 16 + 1 }, (_, index) => `z${index}`);

  expect(searchTexts(texts, 'z65536')).toEqual(['z65536']);
});

test('an index without items finds nothing', () => {
  expect(searchTexts([], 'dune')).toEqual([]);
});

test('getItem rejects an index past the last item', () => {
  expect(() => indexTexts(['Dune']).getItem(1)).toThrow('itemIndex must be from 0 to 0, got 1');
});

test('a file opens from a buffer in which it is not aligned', () => {
  const bytes = Uint8Array.of(0, ...buildSearchIndex(['Dune'], TEXT_FORMAT)).subarray(1);

  expect(openSearchIndex(bytes, TEXT_FORMAT).getItem(0)).toBe('Dune');
});

test('a file of another format is rejected', () => {
  const bytes = buildSearchIndex(['Dune'], { ...TEXT_FORMAT, name: 'texts 0' });

  expect(() => openSearchIndex(bytes, TEXT_FORMAT)).toThrow('expected format "texts 1"');
});

test('a truncated file is rejected', () => {
  const bytes = buildSearchIndex(['Dune'], TEXT_FORMAT).subarray(0, -4);

  expect(() => openSearchIndex(bytes, TEXT_FORMAT)).toThrow('expected an index file of');
});

test('a file that is no index is rejected', () => {
  const bytes = new TextEncoder().encode('<html>Not found</html>');

  expect(() => openSearchIndex(bytes, TEXT_FORMAT)).toThrow('is not an index file');
});

test('a shared row is stored once, and reaches each of its items', () => {
  const format: IndexFormat<{ title: string; author: string }> = {
    name: 'books 1',
    toRow: ({ title }) => title,
    toSharedRow: ({ author }) => author,
    parseRow: (row, { sharedRow }) => ({ title: String(row), author: String(sharedRow) }),
    getSearchFields: ({ title }) => [title],
  };
  const books = [
    { title: 'Emma', author: 'Jane Austen' },
    { title: 'Dune', author: 'Frank Herbert' },
    { title: 'Persuasion', author: 'Jane Austen' },
  ];

  const bytes = buildSearchIndex(books, format);

  expect(new TextDecoder().decode(bytes).match(/Jane Austen/g)).toHaveLength(1);
  expect([0, 1, 2].map(openSearchIndex(bytes, format).getItem)).toEqual(books);
});
