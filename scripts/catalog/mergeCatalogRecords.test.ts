import { writeTemporaryFile } from '../../tests/support/writeTemporaryFile';
import { mergeCatalogRecords } from './mergeCatalogRecords';
import { readBaseRecords } from './readBaseRecords';
import { readBookList } from './readBookList';

const STORED_ID = '11111111-1111-5111-8111-111111111111';
const BASE_LIST = `id,title,author,year,alternate_titles\n${STORED_ID},The Golden Compass,Philip Pullman,1995,Northern Lights`;

function mergeRows(...rows: string[]) {
  const filePath = writeTemporaryFile('more.csv', ['title,author,year,pages', ...rows].join('\n'));
  const records = mergeCatalogRecords(
    readBaseRecords(writeTemporaryFile('books.csv', BASE_LIST)),
    readBookList(filePath).rows.map(({ record }) => record),
  );
  return records.map(({ book }) => book);
}

test('a duplicate fills empty fields and changes neither the stored id nor other values', () => {
  expect(mergeRows('NORTHERN LIGHTS,Philip Pullman,2007,399')).toMatchObject([
    { id: STORED_ID, title: 'The Golden Compass', year: 1995, totalPages: 399 },
  ]);
});

test('a new book is appended once, with its derived id', () => {
  expect(mergeRows('Dune,Frank Herbert,1965,', 'dune,Frank  Herbert,,604')).toMatchObject([
    { id: STORED_ID },
    { id: '67ccbc96-fbd2-5e7b-8b54-b2766c289472', title: 'Dune', year: 1965, totalPages: 604 },
  ]);
});

test('a base row without an id is rejected with the id to store', () => {
  const filePath = writeTemporaryFile('books.csv', 'id,title,author\n,Dune,Frank Herbert');

  expect(() => readBaseRecords(filePath)).toThrow('67ccbc96-fbd2-5e7b-8b54-b2766c289472');
});
