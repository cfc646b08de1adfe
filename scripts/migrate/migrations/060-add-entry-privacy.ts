import { getCollection } from '../../../functions/src/lib/documents';
import type { Migration } from '../Migration';

/** Shared lists and their counts query `isPrivate == false`, which no missing field matches. */
export const migration: Migration = {
  description: 'Add isPrivate to list entries',
  query: getCollection('listEntries'),
  isOutdated: (document) => document.get('isPrivate') === undefined,
  migrateDocument: ({ ref }, transaction) => transaction.update(ref, { isPrivate: false }),
};
