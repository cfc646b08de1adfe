import { createSearchPrefixes, listQueryPrefixes } from './searchPrefixes';

test('createSearchPrefixes lists each prefix of each normalized term', () => {
  expect(Object.keys(createSearchPrefixes('Kürk, Ali'))).toEqual([
    'k',
    'ku',
    'kur',
    'kurk',
    'a',
    'al',
    'ali',
  ]);
});

test('listQueryPrefixes cuts a term to the longest stored prefix', () => {
  expect(listQueryPrefixes('Tutunamayanlar Oğuz')).toEqual(['tutunamayanl', 'oguz']);
});
