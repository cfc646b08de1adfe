import {
  createEventQueryFields,
  matchesEventQuery,
  selectEventSearchKey,
} from './eventQueryFields';

const EVENT = { title: 'Sand and spice', book: { title: 'Dune', author: 'Frank Herbert' } };

test("the search keys cover the title, the book's title and its author", () => {
  const { searchKeys } = createEventQueryFields({ ...EVENT, venueLat: null, venueLng: null });

  expect(searchKeys).toEqual(expect.arrayContaining(['spi', 'dune', 'herb']));
});

test('a venue has a cell at each precision', () => {
  const { geohashes } = createEventQueryFields({ ...EVENT, venueLat: 41.0107, venueLng: 28.966 });

  expect(geohashes).toEqual(['s', 'sx', 'sxk', 'sxk9', 'sxk97']);
});

test.each([
  ['the Piranesi club', 'piranesi'],
  [' ?! ', null],
])('selectEventSearchKey(%j) is %j', (queryText, expectedKey) => {
  expect(selectEventSearchKey(queryText)).toBe(expectedKey);
});

test.each([
  ['herb SAND', true],
  ['dune messiah', false],
  ['', true],
])('matchesEventQuery(%j) is %s', (queryText, expectedResult) => {
  expect(matchesEventQuery(EVENT, queryText)).toBe(expectedResult);
});
