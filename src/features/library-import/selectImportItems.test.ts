import {
  createCatalog,
  createListEntry,
  parseLibraryExport,
  planAnnotations,
  planLibraryImport,
} from '@inkgrove/domain';

import { buildBook } from '../../../tests/support/factories';
import { selectImportItems } from './selectImportItems';

const book = buildBook({ title: 'Salt', author: 'Ana Reyes' });

/** Selects the items of a file with `row`, for a list that holds `book` under Want to read. */
async function selectRow(row: string, isSuspended = false) {
  const { entries } = parseLibraryExport(`Title,Author,Exclusive Shelf,My Rating,Tags\n${row}`);
  const plan = await planLibraryImport(entries, {
    userId: 'ana',
    now: 1000,
    catalog: createCatalog([]),
    entriesByBookId: new Map([[book.id, createListEntry('ana', book, 1000)]]),
  });
  const context = { now: 1000, marksByBookId: new Map(), journalEntries: [] };
  const annotationPlan = await planAnnotations(plan.bookRows, [], context);
  return selectImportItems({ ...plan, ...annotationPlan }, { shouldRestore: false, isSuspended });
}

test('a listed book that gains only a tag is an item without an entry', async () => {
  expect(await selectRow('Salt,Ana Reyes,to-read,,funny')).toMatchObject({
    items: [{ entry: null, marksEdit: { bookId: book.id, addedTags: ['funny'] } }],
    unchangedCount: 0,
  });
});

test('one sentence names all that a listed book gains', async () => {
  const { changes } = await selectRow('Salt,Ana Reyes,read,4,funny');

  expect(changes).toMatchObject([{ description: 'Moves to Read. Adds rating, tags (funny).' }]);
});

test('a book that a suspension withholds is not also counted as unchanged', async () => {
  expect(await selectRow('Salt,Ana Reyes,read,4,', true)).toMatchObject({
    items: [],
    withheldCount: 1,
    unchangedCount: 0,
  });
});
