import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseCatalog } from '../books/catalogFile';
import { createCatalog } from '../books/createCatalog';
import type { ListEntry } from '../reading-list/listEntry';
import { parseLibraryExport } from './parseLibraryExport';
import { planLibraryImport } from './planLibraryImport';

const catalogPromise = createCatalog(
  parseCatalog(
    readFileSync(path.join(__dirname, '../../../assets/generated/catalog.inkdata'), 'utf8'),
  ),
);

async function planRows(rows: string[], storedEntries: ListEntry[] = []) {
  const { entries } = parseLibraryExport(['Title,Author,Exclusive Shelf', ...rows].join('\n'));
  const entriesByBookId = new Map(storedEntries.map((entry) => [entry.bookId, entry]));
  return planLibraryImport(entries, {
    userId: 'ana',
    now: 1000,
    catalog: await catalogPromise,
    entriesByBookId,
  });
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

test('of two editions, the read one is imported and the other is reported', async () => {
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
    restorableEntries: [{ updatedAt: 501, deletedAt: null }],
  });
});
