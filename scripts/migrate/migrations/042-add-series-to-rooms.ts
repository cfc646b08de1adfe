import { findCatalogBook } from '../../../functions/src/books/findCatalogBook';
import { getCollection } from '../../../functions/src/lib/documents';
import type { Migration } from '../Migration';

export const migration: Migration = {
  description: "Add the catalog's series to book rooms, whose covers depend on it",
  query: getCollection('rooms').where('kind', '==', 'book'),
  isOutdated: (room) =>
    !room.get('book.series') && Boolean(findCatalogBook(room.get('bookId'))?.series),
  migrateDocument: (room, transaction) =>
    transaction.update(room.ref, { 'book.series': findCatalogBook(room.get('bookId'))?.series }),
};
