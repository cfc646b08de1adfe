import { createSearchIndex } from './createSearchIndex';

async function searchTexts(texts: string[], query: string, limit = 10) {
  const index = await createSearchIndex(texts, (text) => text.split(' / '));
  return index.search(query, { limit });
}

test('terms match word prefixes in any field and order', async () => {
  const texts = ['Dune / Frank Herbert', 'The Fog / James Herbert'];

  expect(await searchTexts(texts, 'herb du')).toEqual(['Dune / Frank Herbert']);
});

test('a whole field ranks above a phrase, and a phrase above scattered terms', async () => {
  const texts = ['Watch the Night', 'Night Watchman', 'Night Watch'];

  expect(await searchTexts(texts, 'night watch')).toEqual([
    'Night Watch',
    'Night Watchman',
    'Watch the Night',
  ]);
});

test('equally relevant items keep their order, up to the limit', async () => {
  expect(await searchTexts(['Hunger', 'Hobbit', 'Help'], 'h', 2)).toEqual(['Hunger', 'Hobbit']);
});

test('an item with several matching words appears once', async () => {
  expect(await searchTexts(['Sense and Sensibility'], 'sens')).toEqual(['Sense and Sensibility']);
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
])('a query with %s finds its item', async (_, query) => {
  expect(await searchTexts(['Hurry Home', 'Harry Potter'], query)).toEqual(['Harry Potter']);
});

test('a typo is corrected in a word that is still being typed', async () => {
  expect(await searchTexts(['Frankenstein'], 'frankest')).toEqual(['Frankenstein']);
});

test('a corrected match ranks below a direct one', async () => {
  expect(await searchTexts(['Red June', 'Dune of Red Sand'], 'red dune')).toEqual([
    'Dune of Red Sand',
    'Red June',
  ]);
});

test('a query that matches as a phrase is not corrected', async () => {
  expect(await searchTexts(['June', 'Dune'], 'dune')).toEqual(['Dune']);
});

test('a number is not corrected to another number', async () => {
  expect(await searchTexts(['1984'], '1985')).toEqual([]);
});

test('Japanese text matches from the middle of a title', async () => {
  expect(await searchTexts(['海辺のカフカ', 'ノルウェイの森'], 'カフカ')).toEqual(['海辺のカフカ']);
});

test.each(['', '  ', '(.*', '|', 'zzzzzz'])('the query %j finds nothing', async (query) => {
  expect(await searchTexts(['Dune'], query)).toEqual([]);
});

test('getDistance replaces the order by relevance', async () => {
  const venues = [
    { name: 'Library', distance: 900 },
    { name: 'City Library', distance: 2 },
    { name: 'City Museum', distance: 1 },
  ];
  const index = await createSearchIndex(venues, ({ name }) => [name]);

  const results = index.search('library', { limit: 5, getDistance: ({ distance }) => distance });

  expect(results.map(({ name }) => name)).toEqual(['City Library', 'Library']);
});
