import { gzipSync } from 'node:zlib';

import { writeTemporaryFile } from '../../tests/support/writeTemporaryFile';
import { readCsvFile } from './readCsvFile';

test.each([
  ['commas', 'title,page_count\n"Salt, Again",120\n'],
  ['a BOM, semicolons and CRLF', '\ufefftitle;page_count\r\nSalt, Again;120\r\n'],
  [
    'a title row, empty rows and another header case',
    'My books\n\nTitle\tPage Count\n\t\nSalt, Again\t 120',
  ],
])('a file with %s gives the same cells', (_, text) => {
  const rows = readCsvFile(writeTemporaryFile('books.csv', text), ['title']);

  expect(rows.map(({ cells }) => cells)).toEqual([{ title: 'Salt, Again', page_count: '120' }]);
});

test('a gzipped file is read, and rows keep their numbers', () => {
  const filePath = writeTemporaryFile('books.csv.gz', gzipSync('title\n\nDune\n'));

  expect(readCsvFile(filePath, ['title'])).toEqual([{ rowNumber: 3, cells: { title: 'Dune' } }]);
});

test.each([
  ['no header row has the columns title, author or authors', 'title,writer\nDune,Herbert'],
  ['row 2: expected 2 cells, got 3', 'title,author\nSalt, Again,Reyes'],
  ['row 2: Quoted field unterminated', 'title,author\n"Dune,Herbert'],
  ['cannot be decoded as UTF-8', Buffer.from('title,author\nKürk,Ali', 'latin1')],
])('an unreadable file is rejected with "%s"', (expectedMessage, content) => {
  const filePath = writeTemporaryFile('books.csv', content);

  expect(() => readCsvFile(filePath, ['title', ['author', 'authors']])).toThrow(expectedMessage);
});
