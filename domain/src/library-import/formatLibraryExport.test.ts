import fc from 'fast-check';
import Papa from 'papaparse';

import { buildBook } from '../../../tests/support/factories';
import { buildJournalNote } from '../../../tests/support/factories/journal';
import type { Book } from '../books/book';
import { createBookId } from '../books/createBookId';
import { createCatalog } from '../books/createCatalog';
import { GENRES } from '../books/genres';
import { createListEntry } from '../reading-list/createListEntry';
import { type ListEntry, listEntryChangesSchema } from '../reading-list/listEntry';
import { getShelfFields, SHELVES } from '../reading-list/shelf';
import { formatLibraryExport } from './formatLibraryExport';
import { parseLibraryExport } from './parseLibraryExport';
import { planLibraryImport } from './planLibraryImport';

const TEXT_FRAGMENTS = [
  'a',
  'Ü',
  '本',
  '📚',
  '7',
  ' ',
  '\n',
  '\t',
  ',',
  ';',
  '"',
  "'",
  '=',
  '+',
  '-',
  '@',
  '/',
  '<br/>',
  '&amp;',
  ' (Dune, #2)',
];

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...TEXT_FRAGMENTS) })
  .map((text) => text.trim())
  .filter((text) => text !== '');
const timeArbitrary = fc.integer({ min: 0, max: Date.UTC(2030, 0) });
const dateArbitrary = fc.option(
  timeArbitrary.map((time) => new Date(time).toISOString().slice(0, 10)),
);
const pageArbitrary = fc.option(fc.integer({ min: 1, max: 20_000 }));

const bookArbitrary = fc.record<Book>({
  id: fc.uuid(),
  source: fc.constantFrom('catalog', 'custom', 'imported'),
  title: textArbitrary,
  author: textArbitrary,
  year: fc.option(fc.integer({ min: -3000, max: 2030 })),
  genre: fc.option(fc.constantFrom(...GENRES)),
  totalPages: pageArbitrary,
  hasCover: fc.boolean(),
  coverVersion: fc.constant(0),
  series: fc.option(fc.record({ name: textArbitrary, number: fc.constantFrom(null, 0, 2.5, 14) })),
  isbns: fc.subarray(['9780439023481', '9780804429573']),
});

const entryArbitrary = fc
  .record({
    book: bookArbitrary,
    shelf: fc.constantFrom(...SHELVES),
    totalPages: pageArbitrary,
    currentPage: pageArbitrary,
    percent: fc.integer({ min: 0, max: 100 }),
    startedAt: dateArbitrary,
    finishedAt: dateArbitrary,
    previousReads: fc.array(
      fc.record(
        { startedAt: dateArbitrary, finishedAt: dateArbitrary, rating: fc.constantFrom(2, 4.25) },
        { requiredKeys: ['startedAt', 'finishedAt'] },
      ),
      { maxLength: 3 },
    ),
    rating: fc.option(fc.integer({ min: 1, max: 20 }).map((quarters) => quarters / 4)),
    review: fc.option(textArbitrary),
    hasSpoilers: fc.boolean(),
    isPrivate: fc.boolean(),
    addedAt: timeArbitrary,
  })
  .map(({ book, shelf, ...fields }) =>
    createListEntry('ana', book, 0, { ...fields, ...getShelfFields(shelf) }),
  );

function mapEditableFields(entries: ListEntry[]) {
  return new Map(
    entries.map((entry) => [entry.bookId, [entry.book, listEntryChangesSchema.parse(entry)]]),
  );
}

async function listExportedTitles(titles: string[]) {
  const entries = titles.map((title) => createListEntry('ana', buildBook({ title }), 0));
  const [text = ''] = await formatLibraryExport(entries);
  const { data } = Papa.parse<string[]>(text);
  return data.slice(1).map(([title]) => title);
}

test('export then import changes no editable field', async () => {
  const context = {
    userId: 'ana',
    now: 1,
    catalog: createCatalog([]),
    entriesByBookId: new Map(),
  };
  const listArbitrary = fc.uniqueArray(entryArbitrary, {
    minLength: 1,
    selector: ({ bookId }) => bookId,
  });

  await fc.assert(
    fc.asyncProperty(listArbitrary, async (list) => {
      const [text = ''] = await formatLibraryExport(list);
      const { entries } = parseLibraryExport(text, {
        today: '2030-01-01',
      });
      const { newEntries } = await planLibraryImport(entries, context);

      expect(mapEditableFields(newEntries)).toEqual(mapEditableFields(list));
    }),
    { seed: 20270110, numRuns: 500 },
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '11/22/63', '007'])(
  'the title %s is marked as text for a spreadsheet',
  async (title) => {
    expect(await listExportedTitles([title])).toEqual([`'${title}`]);
  },
);

test('rows are ordered by title, without a leading article', async () => {
  expect(await listExportedTitles(['Kindred', 'The Hobbit', 'Émile'])).toEqual([
    'Émile',
    'The Hobbit',
    'Kindred',
  ]);
});

describe('an export over the size limit', () => {
  const MAX_FILE_BYTES = 20_000;
  const text = '書'.repeat(2000);
  const entries = Array.from({ length: 7 }, (_, index) =>
    createListEntry('ana', buildBook({ id: createBookId(`Book ${index}`, 'Ana') }), 0, {
      review: text,
    }),
  );
  const bookId = createBookId('Book 3', 'Ana');
  const buildNotes = (noteBookId: string) =>
    Array.from({ length: 8 }, (_, page) => buildJournalNote({ bookId: noteBookId, text, page }));

  function formatFiles(notedBookId: string) {
    return formatLibraryExport(entries, new Map(), buildNotes(notedBookId), MAX_FILE_BYTES);
  }

  test('is split into files within the limit', async () => {
    const sizes = (await formatFiles(bookId)).map((file) => Buffer.byteLength(file));

    expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_FILE_BYTES);
  });

  test.each([bookId, 'removed-book'])('keeps every book, and each note of %s', async (id) => {
    const files = (await formatFiles(id)).map((file) => parseLibraryExport(file));

    const bookIds = files.flatMap((file) => file.entries.map((row) => row.exportedBook?.id));
    expect(new Set(bookIds).size).toBe(7);
    expect(files.flatMap(({ journalContents }) => journalContents)).toHaveLength(8);
  });

  test('names a book in each file that holds its notes', async () => {
    const files = (await formatFiles(bookId)).map((file) => parseLibraryExport(file));

    const namesBook = files
      .filter(({ journalContents }) => journalContents.length > 0)
      .map((file) => file.entries.some((row) => row.exportedBook?.id === bookId));
    expect(new Set(namesBook)).toEqual(new Set([true]));
  });
});
