import Papa from 'papaparse';

import { readLibraryFixture } from '../../../tests/support/libraryFiles';
import { parseLibraryExport, parseLibraryExportInSlices } from './parseLibraryExport';

const goodreadsText = readLibraryFixture('goodreads');

function createFile(...rows: Record<string, string>[]) {
  return Papa.unparse(
    rows.map((cells) => ({
      Title: 'Emma',
      Author: 'Jane Austen',
      'Exclusive Shelf': 'read',
      ...cells,
    })),
  );
}

function parseEntry(cells: Record<string, string>) {
  return parseLibraryExport(createFile(cells)).entries[0];
}

describe('sample files', () => {
  test.each([
    [
      'goodreads',
      0,
      {
        title: 'The Hunger Games',
        status: 'read',
        finishedAt: '2024-01-01',
        rating: 5,
        review: 'Read it in one night.\n\nWorth the "lost" sleep.',
      },
    ],
    [
      'goodreads',
      1,
      { title: '11/22/63', author: 'Stephen King', status: 'read', finishedAt: null, rating: null },
    ],
    ['goodreads', 2, { title: 'Kürk Mantolu Madonna', status: 'reading', totalPages: 160 }],
    ['goodreads', 3, { title: 'Мастер и Маргарита', status: 'want', totalPages: null }],
    ['goodreads', 4, { title: 'Ulysses', status: 'reading', isAbandoned: true }],
    ['goodreads-resaved', 0, { title: 'The Hunger Games', finishedAt: '2024-03-04' }],
    ['goodreads-resaved', 1, { title: '1984', status: 'want' }],
    [
      'storygraph',
      0,
      {
        title: 'Good Omens',
        status: 'read',
        startedAt: '2023-01-20',
        finishedAt: '2023-02-11',
        previousReads: [],
        rating: 4.25,
      },
    ],
    ['storygraph', 1, { title: 'Middlemarch', status: 'reading', isAbandoned: true }],
    ['storygraph', 2, { title: 'Piranesi', status: 'want' }],
  ] as const)('%s entry %i is %j', (name, index, expectedEntry) => {
    expect(parseLibraryExport(readLibraryFixture(name)).entries[index]).toMatchObject(
      expectedEntry,
    );
  });

  test('a row without a title is rejected with its line number', () => {
    expect(parseLibraryExport(goodreadsText).rejectedRows).toEqual([
      { lineNumber: 7, title: '', reason: 'title missing' },
    ]);
  });

  test('a private note is a note and not a review', () => {
    expect(parseLibraryExport(goodreadsText).entries[4]).toMatchObject({
      notes: ['Borrowed copy'],
      review: null,
    });
  });

  test('parsing in slices gives the same result', async () => {
    expect(await parseLibraryExportInSlices(goodreadsText, {})).toEqual(
      parseLibraryExport(goodreadsText),
    );
  });
});

describe('files saved by a spreadsheet', () => {
  const rows = Papa.parse<string[]>(goodreadsText).data;
  const parseWithoutLineNumbers = (text: string) =>
    parseLibraryExport(text).entries.map((entry) => ({ ...entry, lineNumber: 0 }));

  test.each([
    ['a byte order mark', `\uFEFF${goodreadsText}`],
    ['semicolons', Papa.unparse(rows, { delimiter: ';' })],
    ['tabs', Papa.unparse(rows, { delimiter: '\t' })],
    ['a separator hint', `sep=;\n${Papa.unparse(rows, { delimiter: ';' })}`],
    ['CRLF', goodreadsText.replace(/\n/g, '\r\n')],
    ['an upper-case header', goodreadsText.replace(/.*/, (header) => header.toUpperCase())],
    ['empty rows', goodreadsText.replace(/\n/g, '\n\n,,,\n')],
    ['a title row', `My library, 2024\n\n${goodreadsText}`],
  ])('%s gives the result of the clean file', (_, text) => {
    expect(parseWithoutLineNumbers(text)).toEqual(parseWithoutLineNumbers(goodreadsText));
  });

  test.each([
    '2024-03-14',
    '14.03.2024',
    '3/14/24',
    '14-Mar-24',
    'March 14th, 2024',
    'Thu, 14 Mar 2024',
    '2024/3/14 0:00',
    '20240314',
    '45365',
    '２０２４／３／１４',
  ])('the date %s is 14 March 2024', (dateText) => {
    expect(parseEntry({ 'Date Read': dateText })?.finishedAt).toBe('2024-03-14');
  });

  test.each(['4,25', '４．２５'])('the rating %s is 4.25', (cell) => {
    expect(parseEntry({ 'My Rating': cell })?.rating).toBe(4.25);
  });

  test('a control character after a title does not keep its series suffix', () => {
    expect(parseEntry({ Title: 'Dune (Dune, #1)\u0000' })?.title).toBe('Dune');
  });

  test.each(['1,216', '1.216', '1 216', '1216.0', '１２１６'])(
    'the page count %s is 1216',
    (cell) => {
      expect(parseEntry({ 'Number of Pages': cell })?.totalPages).toBe(1216);
    },
  );
});

describe('an Inkgrove export that a spreadsheet changed', () => {
  const bookCells = {
    'Inkgrove Book Id': '0b0e7a52-6f1c-4d0a-9c57-3a1f5d2e8b44',
    'Inkgrove Book Source': 'catalog',
  };

  test('a review of only spaces is no review', () => {
    expect(parseEntry({ ...bookCells, 'My Review': ' ' })?.review).toBeNull();
  });

  test('the book source can have another case', () => {
    const entry = parseEntry({ ...bookCells, 'Inkgrove Book Source': 'Catalog' });

    expect(entry?.exportedBook?.source).toBe('catalog');
  });
});

describe('date order', () => {
  const ambiguousText = createFile({ 'Date Read': '3/4/2024' });

  test('a file that does not show its order names the ambiguous date', () => {
    expect(parseLibraryExport(ambiguousText).ambiguousDate).toEqual({
      lineNumber: 2,
      text: '3/4/2024',
      day_first: '2024-04-03',
      month_first: '2024-03-04',
    });
  });

  test('an ambiguous date is not guessed', () => {
    expect(parseLibraryExport(ambiguousText).entries[0]?.finishedAt).toBeNull();
  });

  test('the dateOrder option resolves an ambiguous date', () => {
    expect(
      parseLibraryExport(ambiguousText, { dateOrder: 'day_first' }).entries[0]?.finishedAt,
    ).toBe('2024-04-03');
  });

  test('a file with both orders is ambiguous', () => {
    const text = createFile(
      { 'Date Read': '25/1/2024' },
      { 'Date Read': '1/25/2024' },
      { 'Date Read': '3/4/2024' },
    );

    expect(parseLibraryExport(text).ambiguousDate?.lineNumber).toBe(4);
  });
});

describe('shelves and reads', () => {
  test('a custom shelf is proposed as want', () => {
    expect(parseLibraryExport(readLibraryFixture('goodreads-resaved')).customShelves).toEqual([
      { name: 'to-read-fiction', shelf: 'want', rowCount: 1 },
    ]);
  });

  test('the shelvesByName option overrides the proposal', () => {
    const shelvesByName = new Map([['to-read-fiction', 'read' as const]]);

    expect(
      parseLibraryExport(readLibraryFixture('goodreads-resaved'), { shelvesByName }).entries[1]
        ?.status,
    ).toBe('read');
  });

  test('all but the latest date range become earlier reads', () => {
    expect(
      parseEntry({ 'Dates Read': '2024-05-01-2024-05-09, 2021-01-20-2021-02-11' }),
    ).toMatchObject({
      startedAt: '2024-05-01',
      finishedAt: '2024-05-09',
      previousReads: [{ startedAt: '2021-01-20', finishedAt: '2021-02-11' }],
    });
  });

  test('a book in progress keeps its earlier finish date as an earlier read', () => {
    expect(
      parseEntry({ 'Exclusive Shelf': 'currently-reading', 'Date Read': '2020/06/01' }),
    ).toMatchObject({
      finishedAt: null,
      previousReads: [{ startedAt: null, finishedAt: '2020-06-01' }],
    });
  });
});

describe('reviews', () => {
  test('text that only resembles a tag is kept', () => {
    expect(parseEntry({ 'My Review': '<i>Loved</i> it <3 &amp; cried <a lot' })?.review).toBe(
      'Loved it <3 & cried <a lot',
    );
  });

  test('a spoiler tag sets hasSpoilers', () => {
    expect(parseEntry({ 'My Review': '<spoiler>She marries him.</spoiler>' })?.hasSpoilers).toBe(
      true,
    );
  });
});

describe('invalid input', () => {
  test.each([
    [{ Author: '' }, 'author missing'],
    [{ Title: 'x'.repeat(301) }, 'title longer than 300 characters'],
    [{ Title: 'K\uFFFDrk' }, 'damaged characters; save the file as CSV (UTF-8)'],
    [{ 'Date Read': '2023/02/30' }, '“2023/02/30” is not a date'],
    [{ 'My Rating': '9' }, 'rating “9” is not a number from 0 to 5'],
    [{ 'Number of Pages': 'many' }, 'page count “many” is not a whole number from 0 to 20000'],
  ])('row %# is rejected with its reason', (cells, expectedReason) => {
    expect(parseLibraryExport(createFile(cells)).rejectedRows[0]?.reason).toBe(expectedReason);
  });

  test('a line number counts the line breaks inside earlier cells', () => {
    const text = createFile({ 'My Review': 'one\ntwo\nthree' }, { Title: '' });

    expect(parseLibraryExport(text).rejectedRows[0]?.lineNumber).toBe(5);
  });

  test('a line number is right after 1,000 rows with line breaks', () => {
    const validRows = Array.from({ length: 1000 }, () => ({ 'My Review': 'one\n"two"' }));

    const { entries, rejectedRows } = parseLibraryExport(createFile(...validRows, { Title: '' }));

    expect(entries).toHaveLength(1000);
    expect(rejectedRows).toMatchObject([{ lineNumber: 2002 }]);
  });

  test.each([
    ['', 'This file is empty.'],
    ['PK\u0003\u0004 workbook.xml', 'This file has no row of column names.'],
    ['Title,Exclusive Shelf\nEmma,read', 'This file has no “Author” or “Authors” column.'],
    ['Title,Author,Exclusive Shelf\n', 'This file has column names but no books.'],
    [
      'Title,Author,Exclusive Shelf\n"Emma,Jane Austen,read\nDune,Frank Herbert,read',
      'Line 2 has a quotation mark that isn’t closed.',
    ],
  ])('the file %j is rejected with its cause', (text, expectedMessage) => {
    expect(() => parseLibraryExport(text)).toThrow(expectedMessage);
  });
});
