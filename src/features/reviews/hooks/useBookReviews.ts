import type { BookReview, CommunityRating, ReviewCursor } from '@inkgrove/domain';
import { useInfiniteQuery } from '@tanstack/react-query';

import type { PagedListQuery } from '@/components/PagedList';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useSession } from '@/lib/session/useSession';

import { fetchReviewPage } from '../api';

interface BookReviews {
  query: PagedListQuery<BookReview>;
  rating: CommunityRating | null;
}

export function getReviewPagesQueryKey(bookId: string): string[] {
  return ['reviewPages', bookId];
}

/** Pages through a book's reviews: those of the followees, then the public ones. */
export function useBookReviews(bookId: string): BookReviews {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const result = useInfiniteQuery({
    queryKey: getReviewPagesQueryKey(bookId),
    queryFn: ({ pageParam }: { pageParam: ReviewCursor | null }) =>
      fetchReviewPage(session, bookId, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: 0,
  });
  const pages = result.data?.pages ?? [];
  // A followee's public review is also on a later page.
  const reviewsByUserId = new Map(
    pages.flatMap(({ reviews }) => reviews).map((review) => [review.userId, review]),
  );

  return {
    rating: pages[0]?.rating ?? null,
    query: {
      items: [...reviewsByUserId.values()].filter(({ userId }) => !blockedUserIds.has(userId)),
      error: result.error,
      isLoading: result.isLoading,
      isLoadingNextPage: result.isFetchingNextPage,
      refresh: () => void result.refetch(),
      loadNextPage: () => {
        if (result.hasNextPage && !result.isFetching) {
          void result.fetchNextPage();
        }
      },
    },
  };
}
