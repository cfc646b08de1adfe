import { type BookCommunity, getBookCommunityContract } from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useSession } from '@/lib/session/useSession';
import { useDeviceCopy } from '@/lib/storage/useDeviceCopy';
import { useInvalidateOnFocus } from '@/lib/useInvalidateOnFocus';

import { fetchBookCommunity } from '../api';

export function getCommunityQueryKey(bookId: string): string[] {
  return ['bookCommunity', bookId];
}

interface BookCommunityQuery {
  /** The device's copy until the server answers. Undefined without either. */
  data: BookCommunity | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

/** Reloads on each focus, so that what an owner has withdrawn leaves the screen. */
export function useBookCommunity(bookId: string): BookCommunityQuery {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const queryKey = useMemo(() => getCommunityQueryKey(bookId), [bookId]);
  useInvalidateOnFocus(queryKey);

  const { data, isError, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchBookCommunity(session, bookId),
  });
  const community = useDeviceCopy(data, {
    kind: 'bookCommunity',
    id: bookId,
    schema: getBookCommunityContract.responseSchema,
  });

  const isUnblocked = ({ userId }: { userId: string }): boolean => !blockedUserIds.has(userId);
  return {
    data: community && {
      ...community,
      followees: community.followees.filter(isUnblocked),
      reviews: community.reviews.filter(isUnblocked),
    },
    isError,
    refetch,
  };
}
