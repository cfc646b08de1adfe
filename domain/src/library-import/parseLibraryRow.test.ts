import Papa from 'papaparse';

import { parseLibraryExport } from './parseLibraryExport';

const UNDATED_READ = { startedAt: null, finishedAt: null };

function parseFile(cells: Record<string, string>) {
  const shelf = 'Read Status' in cells ? {} : { 'Exclusive Shelf': 'read' };
  const text = Papa.unparse([{ Title: 'Emma', Author: 'Jane Austen', ...shelf, ...cells }]);
  return parseLibraryExport(text, { today: '2026-06-15' });
}

function parseEntry(cells: Record<string, string>) {
  return parseFile(cells).entries[0];
}

describe('Read Count', () => {
  test('three reads with one date give two undated earlier reads', () => {
    expect(parseEntry({ 'Read Count': '3', 'Date Read': '2025/11/03' })).toMatchObject({
      finishedAt: '2025-11-03',
      previousReads: [UNDATED_READ, UNDATED_READ],
    });
  });

  test('reads that have dates are not counted again', () => {
    const entry = parseEntry({ 'Read Count': '2', 'Dates Read': '2021/02/11, 2024/05/09' });

    expect(entry?.previousReads).toEqual([{ startedAt: null, finishedAt: '2021-02-11' }]);
  });

  test.each([
    ['Exclusive Shelf', '1', 0],
    ['Exclusive Shelf', '2', 1],
    ['Read Status', '0', 0],
    ['Read Status', '1', 1],
  ])(
    'a book in progress under %s with a count of %s has %i earlier reads',
    (header, count, expectedCount) => {
      const entry = parseEntry({ [header]: 'currently-reading', 'Read Count': count });

      expect(entry?.previousReads).toHaveLength(expectedCount);
    },
  );

  test('a count beyond the limit is reduced, with a notice', () => {
    const { entries, adjustedRows } = parseFile({ 'Read Count': '999' });

    expect(entries[0]?.previousReads).toHaveLength(100);
    expect(adjustedRows[0]?.reason).toBe('only 100 earlier reads are kept');
  });
});

describe('a date in the future', () => {
  test('is left empty, and the book stays read', () => {
    expect(parseEntry({ 'Date Read': '2026/06/16' })).toMatchObject({
      status: 'read',
      finishedAt: null,
    });
  });

  test('is named with its line', () => {
    expect(parseFile({ 'Date Read': '2099/11/03' }).adjustedRows).toEqual([
      {
        lineNumber: 2,
        title: 'Emma',
        reason: 'the finish date 2099-11-03 is in the future, so it is left empty',
      },
    ]);
  });

  test('does not include today', () => {
    expect(parseEntry({ 'Date Read': '2026/06/15' })?.finishedAt).toBe('2026-06-15');
  });
});

test('a page without a percent gives the percent', () => {
  const cells = { 'Exclusive Shelf': 'reading', 'Current Page': '120', 'Number of Pages': '480' };

  expect(parseEntry(cells)?.percent).toBe(25);
});

test.each([
  ['Dense &mdash; and worth it', 'Dense — and worth it'],
  ['Caf&eacute;&hellip; it&rsquo;s &#8220;fine&#x201D;', 'Café… it’s “fine”'],
  ['&lt;b&gt; &amp;mdash; R&D &nonsense;', '<b> &mdash; R&D &nonsense;'],
])('the review %j becomes %j', (cell, expectedReview) => {
  expect(parseEntry({ 'My Review': cell })?.review).toBe(expectedReview);
});

test('an entity in a title is decoded', () => {
  expect(parseEntry({ Title: 'Pride &amp; Prejudice' })?.title).toBe('Pride & Prejudice');
});

test.each([
  ['stopped-reading', 'abandoned'],
  ['quit-reading', 'abandoned'],
  ['no-longer-reading', 'abandoned'],
  ['couldn’t finish', 'abandoned'],
  ['finished-reading', 'read'],
  ['not-started', 'want'],
  ['summer-reading-list', 'want'],
  ['on-hold', 'reading'],
])('the shelf %s is proposed as %s', (name, expectedShelf) => {
  expect(parseFile({ 'Exclusive Shelf': name }).customShelves[0]?.shelf).toBe(expectedShelf);
});

test('a series suffix becomes the series', () => {
  expect(parseEntry({ Title: 'Mort (Discworld, #4; Death, #1)' })).toMatchObject({
    title: 'Mort',
    series: { name: 'Discworld', number: 4 },
  });
});

test.each([
  [{ ISBN: '="0439023483"', ISBN13: '="9780439023481"' }, ['9780439023481']],
  [{ 'ISBN/UID': '9780439023481' }, ['9780439023481']],
  [{ ISBN: '439023483', ISBN13: '9.78044E+12' }, []],
])('the cells %j give the ISBNs %j', (cells, expectedIsbns) => {
  expect(parseEntry(cells)?.isbns).toEqual(expectedIsbns);
});

test.each([
  ['0', false],
  ['0.0', false],
  ['0,00', false],
  ['1.0', true],
])('Owned Copies of %s gives isOwned %s', (cell, isOwned) => {
  expect(parseEntry({ 'Owned Copies': cell })).toMatchObject({ isOwned });
});

test('a binding in full-width letters gives its format', () => {
  expect(parseEntry({ Binding: 'Ｐａｐｅｒｂａｃｋ' })).toMatchObject({ format: 'print' });
});
