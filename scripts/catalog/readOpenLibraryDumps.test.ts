import { gzipSync } from 'node:zlib';

import { writeTemporaryFile } from '../../tests/support/writeTemporaryFile';
import { parseBookRows } from './readBookList';
import { readOpenLibraryDumps } from './readOpenLibraryDumps';

function formatRecord(type: string, fields: { key: string } & Record<string, unknown>) {
  return [`/type/${type}`, fields.key, 3, '2026-01-05T10:00:00', JSON.stringify(fields)].join('\t');
}

function formatWork(number: number, title: string, fields = {}) {
  const authors = [{ type: { key: '/type/author_role' }, author: { key: '/authors/OL1A' } }];
  return formatRecord('work', { key: `/works/OL${number}W`, title, authors, ...fields });
}

function formatEdition(pageCount: unknown, fields = {}) {
  const works = [{ key: '/works/OL2W' }];
  return formatRecord('edition', {
    key: '/books/OL9M',
    works,
    number_of_pages: pageCount,
    ...fields,
  });
}

function writeDump(type: string, lines: string[]) {
  return writeTemporaryFile(`ol_dump_${type}_latest.txt.gz`, gzipSync(lines.join('\n')));
}

const WORKS = [
  formatWork(1, 'Salt'),
  formatWork(2, 'Tide', { first_publish_date: 'May 1965', subjects: ['Sea', 'Science Fiction'] }),
  formatWork(3, 'After Hours', { subjects: ['Romance', 'Erotic fiction'] }),
  formatWork(4, 'No Author', { authors: [] }),
  formatWork(5, 'Never Logged'),
];
const AUTHORS = [formatRecord('author', { key: '/authors/OL1A', name: 'Ana Reyes' })];
const EDITIONS = [
  formatEdition(900),
  formatEdition(310, { isbn_10: ['0441172717'] }),
  formatEdition(300),
  formatEdition('xii'),
];
const READING_LOG = [1, 2, 2, 3, 4].map(
  (number) => `/works/OL${number}W\t\\N\tAlready Read\t2026-01-05`,
);

async function readBooks(filePaths: string[], limit = 10) {
  const rows = (await readOpenLibraryDumps(filePaths, limit)).map((cells) => ({
    rowNumber: 1,
    cells,
  }));
  return parseBookRows(rows, 'dump').rows.map(({ record }) => record.book);
}

function writeDumps() {
  return [
    writeDump('works', WORKS),
    writeDump('authors', AUTHORS),
    writeDump('editions', EDITIONS),
    writeDump('reading-log', READING_LOG),
  ];
}

test('logged works with an author are listed by popularity, without erotica', async () => {
  expect((await readBooks(writeDumps())).map(({ title }) => title)).toEqual(['Tide', 'Salt']);
});

test('a work has its year and genre, and the median page count and ISBNs of its editions', async () => {
  expect(await readBooks(writeDumps(), 1)).toMatchObject([
    {
      author: 'Ana Reyes',
      year: 1965,
      genre: 'science-fiction',
      totalPages: 310,
      isbns: ['9780441172719'],
    },
  ]);
});

test('an uncompressed dump of all types gives the same books', async () => {
  const text = [...AUTHORS, ...EDITIONS, ...WORKS].join('\n');
  const filePaths = [
    writeTemporaryFile('ol_dump_latest.txt', text),
    writeDump('reading-log', READING_LOG),
  ];

  expect(await readBooks(filePaths)).toEqual(await readBooks(writeDumps()));
});

test('dumps without a reading log or ratings are rejected', async () => {
  await expect(readBooks(writeDumps().slice(0, 3))).rejects.toThrow('reading-log or ratings dump');
});

test('a truncated download is rejected with its path', async () => {
  const filePath = writeTemporaryFile(
    'ol_dump_ratings_latest.txt.gz',
    gzipSync(READING_LOG.join('\n')).subarray(0, 30),
  );

  await expect(readBooks([filePath])).rejects.toThrow(`${filePath}: Error: unexpected end of file`);
});
