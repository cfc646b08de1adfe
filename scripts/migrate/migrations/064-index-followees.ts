import { followSchema } from '@inkgrove/domain';

import { getCollection, parseSnapshot } from '../../../functions/src/lib/documents';
import { addFolloweeId, listFolloweeIds } from '../../../functions/src/social/followeeIndex';
import type { Migration } from '../Migration';

export const migration: Migration = {
  description: 'Index the followees of each user',
  query: getCollection('follows'),
  isOutdated: async (document) => {
    const { followerId, followeeId } = parseSnapshot(document, followSchema);
    return !(await listFolloweeIds(followerId)).includes(followeeId);
  },
  migrateDocument: (document, transaction) =>
    addFolloweeId(transaction, parseSnapshot(document, followSchema)),
};
