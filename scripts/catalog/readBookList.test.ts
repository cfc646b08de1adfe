import { writeTemporaryFile } from '../../tests/support/writeTemporaryFile';
import { readBookList } from './readBookList';

const HEADER = 'title,authors,year,page_count,genres,is_erotica';

function readRow(row: string) {
  return readBookList(writeTemporaryFile('books.csv', `${HEADER}\n${row}`));
}

test('a row gives its first author and its first known genre', () => {
  const { rows } = readRow(
    'Solaris,Stanisław Lem|Bill Johnston,1961,204.0,polish|Science Fiction,0',
  );

  expect(rows[0]?.record.book).toMatchObject({
    author: 'Stanisław Lem',
    year: 1961,
    totalPages: 204,
    genre: 'science-fiction',
  });
});

test('a page count with a thousands separator is read', () => {
  expect(readRow('Salt,Ana Reyes,,"1,463",,').rows[0]?.record.book.totalPages).toBe(1463);
});

test('a page count of 0 is unknown', () => {
  expect(readRow('Salt,Ana Reyes,,0,,').rows[0]?.record.book.totalPages).toBeNull();
});

test.each([
  [',Ana Reyes,,,,', 'row 2: title is ""'],
  ['Salt,Ana Reyes,,about 90,,', 'row 2: totalPages is "about 90"'],
  ['Salt,Ana Reyes,,,,1', 'row 2: labelled as erotica'],
])('the row %j is rejected with its reason', (row, expectedReason) => {
  expect(readRow(row)).toEqual({ rows: [], rejections: [expect.stringContaining(expectedReason)] });
});
