import { searchGenres } from './searchGenres';

test.each([
  ['scifi', ['science-fiction']],
  ['Sci Fi', ['science-fiction']],
  ['YA', ['young-adult']],
  ['selfhelp', ['self-help']],
  ['romantasy', ['fantasy', 'romance']],
  ['s', []],
  ['?!', []],
  ['history of love', []],
])('searchGenres reads "%s"', (queryText, expectedGenres) => {
  expect(searchGenres(queryText)).toEqual(expectedGenres);
});
