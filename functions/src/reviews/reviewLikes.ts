import {
  type BookReview,
  getListEntryId,
  getReviewLikeId,
  setReviewLikeContract,
} from '@inkgrove/domain';

import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { countDocuments, getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { requireLinkedAccount, requireNotSuspended, requireUser } from '../lib/users';
import { filterSharedEntries } from './sharedEntries';

export async function readLikes(
  bookId: string,
  authorId: string,
  viewerId: string,
): Promise<Pick<BookReview, 'likeCount' | 'isLiked'>> {
  const likes = getCollection('reviewLikes');
  const [likeCount, ownLike] = await Promise.all([
    countDocuments(likes.where('bookId', '==', bookId).where('authorId', '==', authorId)),
    likes.doc(getReviewLikeId(bookId, authorId, viewerId)).get(),
  ]);
  return { likeCount, isLiked: ownLike.exists };
}

/** A like needs a linked account, since anonymous ones are free. Safe to repeat. */
export const setReviewLike = createCallable(
  setReviewLikeContract,
  async ({ bookId, authorId, isLiked }, uid) => {
    const reference = getCollection('reviewLikes').doc(getReviewLikeId(bookId, authorId, uid));
    if (!isLiked) {
      await reference.delete();
      return {};
    }
    const user = await requireUser(uid);
    requireLinkedAccount(user);
    requireNotSuspended(user);
    const entryId = getListEntryId(authorId, bookId);
    const entry = parseListEntry(await getCollection('listEntries').doc(entryId).get());
    const [sharedEntry] = await filterSharedEntries([entry], uid);
    if (!sharedEntry?.entry.review) {
      throw createError('not-found', 'review_not_found', `entry ${entryId} has no visible review`);
    }
    await reference.set({ bookId, authorId, userId: uid });
    return {};
  },
);
