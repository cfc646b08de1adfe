import { firestore } from '../../../functions/src/lib/admin';
import type { Migration } from '../Migration';

export const migration: Migration = {
  description: 'Delete the unused roomChanges collection',
  query: firestore.collection('roomChanges'),
  isOutdated: () => true,
  migrateDocument: ({ ref }, transaction) => transaction.delete(ref),
};
