import { FieldValue } from 'firebase-admin/firestore';

import { findCatalogBook } from '../../../functions/src/books/findCatalogBook';
import { getCollection } from '../../../functions/src/lib/documents';
import type { Migration } from '../Migration';

export const migration: Migration = {
  description: "Add the catalog's series to list entries",
  query: getCollection('listEntries'),
  isOutdated: (entry) =>
    !entry.get('book.series') && Boolean(findCatalogBook(entry.get('bookId'))?.series),
  migrateDocument: (entry, transaction) =>
    transaction.update(entry.ref, {
      'book.series': findCatalogBook(entry.get('bookId'))?.series,
      // The owner's devices fetch what changed after their last `syncedAt`.
      syncedAt: FieldValue.serverTimestamp(),
    }),
};
