import path from 'node:path';

import { containsSlur } from '@inkgrove/domain';

import { readBaseRecords } from './readBaseRecords';

test('every catalog title and author passes the slur filter', () => {
  const records = readBaseRecords(path.join(__dirname, '../../data/books.csv'));

  const texts = records.flatMap(({ book }) => [book.title, book.author]);

  expect(texts.filter(containsSlur)).toEqual([]);
});
