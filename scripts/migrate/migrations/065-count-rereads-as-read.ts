import { getCollection } from '../../../functions/src/lib/documents';
import { countSharedEntries } from '../../../functions/src/social/profileCounts';
import type { Migration } from '../Migration';

export const migration: Migration = {
  description: 'Count books that are being reread as read on public profiles',
  query: getCollection('publicProfiles'),
  isOutdated: async (document) =>
    document.get('readCount') !== (await countSharedEntries(document.id, 'read')),
  migrateDocument: async (document, transaction) =>
    transaction.update(document.ref, { readCount: await countSharedEntries(document.id, 'read') }),
};
