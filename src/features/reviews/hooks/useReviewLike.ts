import type { BookCommunity, BookReview, ReviewPage } from '@inkgrove/domain';
import {
  type InfiniteData,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { showErrorToast } from '@/components/showErrorToast';
import { useSession } from '@/lib/session/useSession';

import { setReviewLike } from '../api';
import { getCommunityQueryKey } from './useBookCommunity';
import { getReviewPagesQueryKey } from './useBookReviews';

export function applyLike(review: BookReview, isLiked: boolean): BookReview {
  const likeCount = review.likeCount + Number(isLiked) - Number(review.isLiked);
  return { ...review, isLiked, likeCount };
}

/** Updates the cached copies of the review, since a refetch would read every loaded page again. */
export function useReviewLike(
  bookId: string,
  authorId: string,
): UseMutationResult<void, unknown, boolean> {
  const session = useSession();
  const queryClient = useQueryClient();

  function updateCachedReviews(isLiked: boolean): void {
    const updateReviews = (reviews: BookReview[]): BookReview[] =>
      reviews.map((review) => (review.userId === authorId ? applyLike(review, isLiked) : review));
    queryClient.setQueryData<BookCommunity>(
      getCommunityQueryKey(bookId),
      (community) => community && { ...community, reviews: updateReviews(community.reviews) },
    );
    queryClient.setQueryData<InfiniteData<ReviewPage>>(
      getReviewPagesQueryKey(bookId),
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, reviews: updateReviews(page.reviews) })),
        },
    );
  }

  return useMutation({
    mutationFn: (isLiked: boolean) => setReviewLike(session, { bookId, authorId, isLiked }),
    onSuccess: (_result, isLiked) => updateCachedReviews(isLiked),
    onError: (error) => showErrorToast(error),
  });
}
