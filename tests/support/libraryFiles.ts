import { readFileSync } from 'node:fs';
import path from 'node:path';

export type LibraryFixtureName =
  | 'goodreads'
  | 'goodreads-resaved'
  | 'storygraph'
  | 'openreads'
  | 'overlap-goodreads'
  | 'overlap-storygraph';

export function readLibraryFixture(name: LibraryFixtureName) {
  return readFileSync(path.join(__dirname, '../fixtures', `${name}.csv`), 'utf8');
}

/** Returns a Goodreads export of distinct books; every tenth has a review of 2,000 characters. */
export function generateGoodreadsFile(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const review = index % 10 === 0 ? 'Quietly devastating. '.repeat(96) : '';
    return `Generated Book ${index},Author ${index % 400},read,${index % 6},${2015 + (index % 12)}/0${1 + (index % 9)}/15,${120 + (index % 700)},${review}`;
  });
  return [
    'Title,Author,Exclusive Shelf,My Rating,Date Read,Number of Pages,My Review',
    ...rows,
  ].join('\n');
}
