import { createRoomSearchPrefixes, listRoomQueryPrefixes } from './roomSearch';

test('createRoomSearchPrefixes lists every prefix of every normalized term', () => {
  const searchPrefixes = createRoomSearchPrefixes({ name: 'Kürk Ma', book: null, genre: null });

  expect(Object.keys(searchPrefixes)).toEqual(['k', 'ku', 'kur', 'kurk', 'm', 'ma']);
});

test("createRoomSearchPrefixes covers a genre's full name beside its label", () => {
  const room = { name: 'Sci-Fi', book: null, genre: 'science-fiction' } as const;

  expect(createRoomSearchPrefixes(room)).toMatchObject({ science: true, fiction: true });
});

test.each([
  ['  Brontë, JANE ', ['bronte', 'jane']],
  ['metamorphoses', ['metamorphose']],
  ['the the', ['the']],
  ['?!', []],
])('listRoomQueryPrefixes maps %j to %j', (queryText, expectedPrefixes) => {
  expect(listRoomQueryPrefixes(queryText)).toEqual(expectedPrefixes);
});
