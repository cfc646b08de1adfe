import type { PublicProfile } from '@inkgrove/domain';
import type { QueryKey } from '@tanstack/react-query';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import type { Page, PageCursor } from '@/lib/firebase/fetchDocuments';
import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';

import { useAreFollowsLoading } from './useFollowState';

/** Pages through profiles, without those of blocked users. */
export function useProfilePages(
  queryKey: QueryKey,
  fetchPage: (session: Session, cursor: PageCursor) => Promise<Page<PublicProfile>>,
): PagedQuery<PublicProfile> {
  const session = useSession();
  const areFollowsLoading = useAreFollowsLoading();
  const blockedUserIds = useBlockedUserIds();
  const query = usePagedQuery({ queryKey, fetchPage: (cursor) => fetchPage(session, cursor) });
  if (areFollowsLoading) {
    return { ...query, items: [], isLoading: true };
  }
  return { ...query, items: query.items.filter(({ id }) => !blockedUserIds.has(id)) };
}
