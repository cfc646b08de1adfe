import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildBook } from '../../../tests/support/factories';
import { type LibraryFixtureName, readLibraryFixture } from '../../../tests/support/libraryFiles';
import { loadCatalog } from '../books/createCatalog';
import { createListEntry } from '../reading-list/createListEntry';
import type { ListEntry } from '../reading-list/listEntry';
import { listFinishedReads } from '../reading-list/reads';
import { describeBookChange } from './describeBookChange';
import { parseLibraryExport } from './parseLibraryExport';
import { planLibraryImport } from './planLibraryImport';

const HEADER = 'Title,Author,Exclusive Shelf,Date Read,My Review,Current Page';

const catalog = loadCatalog(
  readFileSync(path.join(__dirname, '../../../assets/generated/catalog.inkdata')),
);

function planFile(text: string, storedEntries: ListEntry[], confirmedLineNumbers: number[] = []) {
  return planLibraryImport(parseLibraryExport(text).entries, {
    userId: 'ana',
    now: 1000,
    catalog,
    entriesByBookId: new Map(storedEntries.map((entry) => [entry.bookId, entry])),
    confirmedLineNumbers: new Set(confirmedLineNumbers),
  });
}

function planRows(rows: string[], storedEntries: ListEntry[] = [], confirmedLines?: number[]) {
  return planFile([HEADER, ...rows].join('\n'), storedEntries, confirmedLines);
}

/** Returns the list that importing the files one after another gives. */
async function importFixtures(names: LibraryFixtureName[]) {
  const entriesById = new Map<string, ListEntry>();
  for (const name of names) {
    const plan = await planFile(readLibraryFixture(name), [...entriesById.values()]);
    const entries = [...plan.newEntries, ...plan.updates.map(({ mergedEntry }) => mergedEntry)];
    entries.forEach((entry) => entriesById.set(entry.id, entry));
  }
  return [...entriesById.values()];
}

test('a row with a series suffix matches the catalog book', async () => {
  const { newEntries } = await planRows([
    '"The Hunger Games (The Hunger Games, #1)",Suzanne Collins,read',
  ]);

  expect(newEntries[0]?.book).toMatchObject({ source: 'catalog', title: 'The Hunger Games' });
});

test('a row that matches no catalog book becomes an imported book', async () => {
  const { newEntries } = await planRows(['Parish Newsletter Poems,Edith Marrow,read']);

  expect(newEntries[0]?.book.source).toBe('imported');
});

test('volume 2 does not match volume 1 of the same title', async () => {
  const { newEntries } = await planRows([
    '"Dune (Dune, #1)",Frank Herbert,read',
    '"Dune (Dune, #2)",Frank Herbert,read',
  ]);

  expect(newEntries.map(({ book }) => [book.title, book.source])).toEqual([
    ['Dune', 'catalog'],
    ['Dune, Volume 2', 'imported'],
  ]);
});

test('of two editions, the read one gives the status and the other is reported', async () => {
  const plan = await planRows(['Emma,Jane Austen,to-read', 'Emma,Jane Austen,read']);

  expect(plan).toMatchObject({
    newEntries: [{ status: 'read' }],
    duplicateRows: [{ lineNumber: 2, reason: 'same book as line 3' }],
  });
});

test('a repeated import adds nothing', async () => {
  const rows = ['Emma,Jane Austen,read', 'Parish Newsletter Poems,Edith Marrow,read'];
  const firstPlan = await planRows(rows);

  expect(await planRows(rows, firstPlan.newEntries)).toMatchObject({
    newEntries: [],
    updates: [],
    existingCount: 2,
  });
});

test('a removed book is restorable but not new', async () => {
  const rows = ['Emma,Jane Austen,read'];
  const tombstones = (await planRows(rows)).newEntries.map((entry) => ({
    ...entry,
    updatedAt: 500,
    deletedAt: 500,
  }));

  expect(await planRows(rows, tombstones)).toMatchObject({
    newEntries: [],
    restorableEntries: [{ book: { title: 'Emma' } }],
  });
});

test('two editions keep both their reads and both their reviews', async () => {
  const { newEntries } = await planRows([
    'Emma,Jane Austen,read,2024/03/01,Sharper than I remembered.',
    'Emma (Penguin Classics),Jane Austen,read,2015/08/20,Slow.',
  ]);

  expect(newEntries).toMatchObject([
    {
      finishedAt: '2024-03-01',
      previousReads: [{ finishedAt: '2015-08-20' }],
      review: 'Sharper than I remembered.\n\nSlow.',
    },
  ]);
});

test('two spellings of a book that no catalog has give one entry', async () => {
  const { newEntries } = await planRows([
    '"Tide Tables, Vol. 2","Edith Marrow, Ana Reyes",read',
    'Tide Tables Volume Two,Ana M. Reyes,read',
  ]);

  expect(newEntries).toHaveLength(1);
});

test('a book that has the name of its series matches at its own position', async () => {
  const { newEntries } = await planRows(['"Slough House (Slough House, #7)",Mick Herron,read']);

  expect(newEntries[0]?.book).toMatchObject({ source: 'catalog', title: 'Slough House' });
});

test('a page gives a percent by the catalog’s page count', async () => {
  const { newEntries } = await planRows(['Dune,Frank Herbert,currently-reading,,,151']);

  expect(newEntries).toMatchObject([{ totalPages: 604, percent: 25 }]);
});

test('a catalog book keeps the ISBN of its row', async () => {
  const [entry] = await importFixtures(['goodreads']);

  expect(entry?.book).toMatchObject({ source: 'catalog', isbns: ['9780439023481'] });
});

test('a row merges into the reader’s own copy of a catalog book', async () => {
  const book = buildBook({ source: 'imported', title: 'Good Omens', author: 'Neil Gaiman' });

  const plan = await planRows(
    ['Good Omens,Terry Pratchett,read,2023/02/11'],
    [createListEntry('ana', book, 0)],
  );

  expect(plan).toMatchObject({ newEntries: [], updates: [{ mergedEntry: { bookId: book.id } }] });
});

test('an update says what it adds', async () => {
  const { newEntries } = await planRows(['Emma,Jane Austen,to-read']);

  const { updates } = await planRows(['Emma,Jane Austen,read,2024/03/01,Sharp.'], newEntries);

  expect(updates.map((update) => describeBookChange(update))).toEqual([
    'Moves to Read. Adds dates, review.',
  ]);
});

describe('an uncertain match', () => {
  const rows = ['Piranesi: The House,Susanna Clarke,read'];

  test('is a book of its own, and a question', async () => {
    expect(await planRows(rows)).toMatchObject({
      newEntries: [{ book: { source: 'imported' } }],
      uncertainMatches: [{ lineNumber: 2, similarBook: { title: 'Piranesi' } }],
    });
  });

  test('is the similar book once the reader confirms it', async () => {
    const { newEntries } = await planRows(rows, [], [2]);

    expect(newEntries[0]?.book).toMatchObject({ source: 'catalog', title: 'Piranesi' });
  });
});

describe.each<LibraryFixtureName[]>([
  ['overlap-goodreads', 'overlap-storygraph'],
  ['overlap-storygraph', 'overlap-goodreads'],
])('%s and then %s', (...names) => {
  const findEntry = async (title: string) =>
    (await importFixtures(names)).find(({ book }) => book.title === title);

  test('give eight entries, with each read once', async () => {
    const entries = await importFixtures(names);

    expect(
      Object.fromEntries(
        entries.map((entry) => [entry.book.title, listFinishedReads(entry).length]),
      ),
    ).toEqual({
      'Good Omens': 1,
      Babel: 1,
      'Saga, Vol. 2': 1,
      'Saga, Vol. 3': 0,
      'The Well of Ascension': 3,
      Frankenstein: 1,
      Piranesi: 1,
      'Brave New World Revisited': 1,
    });
    expect(entries).toHaveLength(8);
  });

  test.each([
    [
      'Good Omens',
      { startedAt: '2023-01-20', finishedAt: '2023-02-11', book: { source: 'catalog' } },
    ],
    ['Babel', { review: 'Dense — and worth it', book: { source: 'catalog' } }],
    [
      'Piranesi',
      {
        status: 'read',
        startedAt: '2025-05-20',
        finishedAt: '2025-06-01',
        rating: 4.5,
        review: 'The best of my year.',
      },
    ],
    ['Brave New World Revisited', { status: 'read', finishedAt: null }],
  ])('give %s its values from both files', async (title, expectedFields) => {
    expect(await findEntry(title)).toMatchObject(expectedFields);
  });

  test('change nothing when imported again', async () => {
    expect(await importFixtures([...names, ...names])).toEqual(await importFixtures(names));
  });
});

describe('a book that is listed twice', () => {
  const ownCopy = buildBook({ source: 'imported', title: 'Salt Orchard', author: 'M. Ellison' });
  const sharedBook = buildBook({ title: 'The Salt Orchard', author: 'Mara Ellison' });
  const storedEntries = [ownCopy, sharedBook].map((book) => createListEntry('ana', book, 5000));

  test('is merged into the shared book when the file names it', async () => {
    const { updates } = await planRows(['Salt Orchard,Mara Ellison,to-read'], storedEntries);

    expect(updates).toMatchObject([{ storedEntry: { book: sharedBook }, duplicates: [ownCopy] }]);
    expect(updates.map((update) => describeBookChange(update))).toEqual([
      'Is combined with “Salt Orchard”, the same book on your list.',
    ]);
  });

  test('is left alone by a file that does not name it', async () => {
    expect((await planRows(['Emma,Jane Austen,read'], storedEntries)).updates).toEqual([]);
  });
});
