import { listHandleSearchKeys } from '@inkgrove/domain';

import { getCollection } from '../../../functions/src/lib/documents';
import type { Migration } from '../Migration';

export const migration: Migration = {
  description: 'Add handleSearchKeys to public profiles',
  query: getCollection('publicProfiles'),
  isOutdated: (document) => document.get('handleSearchKeys') === undefined,
  migrateDocument: (document, transaction) =>
    transaction.update(document.ref, {
      handleSearchKeys: listHandleSearchKeys(document.get('handle')),
    }),
};
