import { generateGoodreadsFile } from '../../../tests/support/libraryFiles';
import { MAX_IMPORT_FILE_BYTES } from './importedEntry';
import { parseLibraryExport } from './parseLibraryExport';

const HEADER = 'Title,Author,Exclusive Shelf\n';
const ROW = 'Emma,Jane Austen,read\n';
const TOO_MANY_ROWS = 'This file has more than 20,000 rows';
const NO_HEADER = 'This file has no row of column names.';
const ROW_TOO_LONG = 'Line 2 is longer than 200,000 characters';

/** Repeats `text` to almost the largest file size. */
function fillFile(text: string) {
  return text.repeat((MAX_IMPORT_FILE_BYTES - 100) / text.length);
}

test.each([
  ['20,001 books', () => generateGoodreadsFile(20_001), TOO_MANY_ROWS],
  ['500,000 books', () => HEADER + ROW.repeat(500_000), TOO_MANY_ROWS],
  ['rows of empty quoted cells', () => HEADER + fillFile('"",""\n'), TOO_MANY_ROWS],
  ['JSON on one line', () => `[${fillFile('{"title":"Emma","author":"Jane"},')}{}]`, NO_HEADER],
  ['indented JSON', () => `[\n${fillFile('  {\n    "title": "Emma"\n  },\n')}]`, NO_HEADER],
  ['only commas', () => fillFile(','), NO_HEADER],
  ['a book followed by commas', () => `${HEADER}Emma${fillFile(',')}`, ROW_TOO_LONG],
  [
    'very wide rows',
    () => HEADER + fillFile(`Emma${','.repeat(190_000)}\n`),
    'Line 2 has more than 16,384 columns.',
  ],
  ['one huge cell', () => `${HEADER}"${fillFile('a ')}",Jane Austen,read`, ROW_TOO_LONG],
  ['only blank lines', () => fillFile('\r\n'), 'This file is empty.'],
  ['a header and blank lines', () => HEADER + fillFile('\n'), 'column names but no books'],
])('a file with %s is rejected with its cause', (_, createText, expectedMessage) => {
  expect(() => parseLibraryExport(createText())).toThrow(expectedMessage);
});

test('a file with 20,000 books is accepted', () => {
  expect(parseLibraryExport(HEADER + ROW.repeat(20_000)).entries).toHaveLength(20_000);
});

test('a book after a million empty spreadsheet rows keeps its line number', () => {
  const text = HEADER + ',,\r\n'.repeat(1_000_000) + ROW;

  expect(parseLibraryExport(text).entries).toMatchObject([{ lineNumber: 1_000_002 }]);
});

test('rows that cross the parser’s page boundary are read whole', () => {
  const review = 'line\n'.repeat(3000).trim();
  const text = `Title,Author,Exclusive Shelf,My Review\n${`Emma,Jane Austen,read,"${review}"\n`.repeat(40)}`;

  const reviews = parseLibraryExport(text).entries.map((entry) => entry.review);

  expect(reviews).toEqual(Array(40).fill(review));
});
