import {
  type BookCommunity,
  type ContentWarning,
  getBookCommunityContract,
  listBookReviewsContract,
  type ReviewCursor,
  type ReviewPage,
  setContentWarningsContract,
  setReviewLikeContract,
} from '@inkgrove/domain';

import { callFunction } from '@/lib/firebase/callFunction';
import type { Session } from '@/lib/session/Session';

export function fetchBookCommunity({ firebase }: Session, bookId: string): Promise<BookCommunity> {
  return callFunction(firebase, getBookCommunityContract, { bookId });
}

export function fetchReviewPage(
  { firebase }: Session,
  bookId: string,
  cursor: ReviewCursor | null,
): Promise<ReviewPage> {
  return callFunction(firebase, listBookReviewsContract, { bookId, cursor });
}

export async function setReviewLike(
  { firebase }: Session,
  request: { bookId: string; authorId: string; isLiked: boolean },
): Promise<void> {
  await callFunction(firebase, setReviewLikeContract, request);
}

export async function setContentWarnings(
  { firebase }: Session,
  bookId: string,
  warnings: ContentWarning[],
): Promise<void> {
  await callFunction(firebase, setContentWarningsContract, { bookId, warnings });
}
