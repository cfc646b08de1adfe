import type { BookCommunity } from '@inkgrove/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useSession } from '@/lib/session/useSession';
import { useInvalidateOnFocus } from '@/lib/useInvalidateOnFocus';

import { fetchBookCommunity } from '../api';

/** The prefix of the keys of a book's community and of its review pages. */
export function getReviewsQueryKey(bookId: string): string[] {
  return ['reviews', bookId];
}

/** Reloads on each focus, so that what an owner has withdrawn leaves the screen. */
export function useBookCommunity(bookId: string): UseQueryResult<BookCommunity> {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const queryKey = useMemo(() => [...getReviewsQueryKey(bookId), 'community'], [bookId]);
  useInvalidateOnFocus(queryKey);

  const isUnblocked = ({ userId }: { userId: string }): boolean => !blockedUserIds.has(userId);
  return useQuery({
    queryKey,
    queryFn: () => fetchBookCommunity(session, bookId),
    select: (community) => ({
      ...community,
      followees: community.followees.filter(isUnblocked),
      reviews: community.reviews.filter(isUnblocked),
    }),
  });
}
