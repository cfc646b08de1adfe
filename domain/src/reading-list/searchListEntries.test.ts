import { buildBook, buildListEntry } from '../../../tests/support/factories';
import { searchListEntries } from './searchListEntries';

const entries = [
  { title: 'Jane Eyre', author: 'Charlotte Brontë' },
  { title: 'Wuthering Heights', author: 'Emily Brontë' },
  { title: 'ノルウェイの森', author: '村上春樹' },
].map((book) => buildListEntry({ userId: 'ana', book: buildBook(book) }));

test.each([
  ['bronte', ['Jane Eyre', 'Wuthering Heights']],
  ['Brontë wuth', ['Wuthering Heights']],
  ['森', ['ノルウェイの森']],
  ['jan', ['Jane Eyre']],
  ['eights', []],
  ['dune', []],
  [' ', ['Jane Eyre', 'Wuthering Heights', 'ノルウェイの森']],
])('"%s" finds %j', (query, expectedTitles) => {
  expect(searchListEntries(entries, query).map(({ book }) => book.title)).toEqual(expectedTitles);
});
