import type { ListEntry } from '@inkgrove/domain';

import { syncPublicEntries } from '../../functions/src/reviews/publicEntries';
import type { UserOptions } from './factories';
import { createTestListEntry } from './listEntries';
import { createStoredUser } from './users';

/** Stores a finished, indexed entry of a new user, whose list is public by default. */
export async function createReviewer(fields: Partial<ListEntry>, userOptions: UserOptions = {}) {
  const user = await createStoredUser({ isLinked: true, listVisibility: 'public', ...userOptions });
  const entry = await createTestListEntry(user, { status: 'read', percent: 100, ...fields });
  await syncPublicEntries(user.id, [entry.id]);
  return { ...user, entry };
}
