import { getFollowId } from '@inkgrove/domain';

import { getCollection } from '../lib/documents';
import { findUser } from '../lib/users';

/** Applies `listVisibility` but not blocks, so that blocking a user cannot prevent their report. */
export async function isListSharedWith(ownerId: string, userId: string): Promise<boolean> {
  const owner = await findUser(ownerId);
  if (owner === null || owner.isAnonymous || owner.listVisibility === 'private') {
    return false;
  }
  const followReference = getCollection('follows').doc(getFollowId(userId, ownerId));
  return owner.listVisibility === 'public' || (await followReference.get()).exists;
}
