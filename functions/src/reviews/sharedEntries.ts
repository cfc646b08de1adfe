import {
  getFollowId,
  isEntryShared,
  isSuspended,
  type ListEntry,
  type User,
} from '@inkgrove/domain';
import type { Query } from 'firebase-admin/firestore';

import { hasBlockBetween } from '../lib/blocks';
import { getCollection } from '../lib/documents';
import { queryListEntries } from '../lib/queryListEntries';
import { findUser } from '../lib/users';

export interface SharedEntry {
  entry: ListEntry;
  owner: User;
}

/** Matches the user's entries that satisfy `isEntryShared`. */
export function querySharedEntries(userId: string): Query {
  return queryListEntries(userId).where('isAbandoned', '==', false).where('isPrivate', '==', false);
}

/** Repeats `isSharedWithCaller` of the rules. Returns null when the viewer may not read the list. */
export async function findListOwner(ownerId: string, viewerId: string): Promise<User | null> {
  const owner = await findUser(ownerId);
  if (owner === null || owner.isAnonymous || isSuspended(owner, Date.now())) {
    return null;
  }
  const followReference = getCollection('follows').doc(getFollowId(viewerId, ownerId));
  const isShared =
    owner.listVisibility === 'public' ||
    (owner.listVisibility === 'followers' && (await followReference.get()).exists);
  return isShared && !(await hasBlockBetween(ownerId, viewerId)) ? owner : null;
}

/** Keeps the entries of other users that the viewer may read at this moment. */
export async function filterSharedEntries(
  entries: (ListEntry | null)[],
  viewerId: string,
): Promise<SharedEntry[]> {
  const sharedEntries = entries
    .filter(isEntryShared)
    .filter(({ userId }) => userId !== viewerId)
    .map(async (entry) => {
      const owner = await findListOwner(entry.userId, viewerId);
      return owner === null ? [] : [{ entry, owner }];
    });
  return (await Promise.all(sharedEntries)).flat();
}
