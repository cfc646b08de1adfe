import { getCollection } from '../../../functions/src/lib/documents';
import type { Migration } from '../Migration';

export const migration: Migration = {
  // A query for `clubId == null` does not match a document that lacks the field.
  description: 'Mark stored events as public',
  query: getCollection('events'),
  isOutdated: (document) => document.get('clubId') === undefined,
  migrateDocument: ({ ref }, transaction) => transaction.update(ref, { clubId: null }),
};
