import { bookSchema } from '@inkgrove/domain';

import { createBookQueryFields } from '../../../functions/src/books/bookRecords';
import { getCollection, parseSnapshot } from '../../../functions/src/lib/documents';
import type { Migration } from '../Migration';

export const migration: Migration = {
  description: 'Add the keys by which another spelling finds a reader-added book',
  query: getCollection('books'),
  isOutdated: (record) => record.get('matchKeys') === undefined,
  migrateDocument: (record, transaction) =>
    transaction.update(record.ref, createBookQueryFields(parseSnapshot(record, bookSchema))),
};
