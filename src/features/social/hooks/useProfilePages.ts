import type { PublicProfile } from '@inkgrove/domain';
import type { QueryKey } from '@tanstack/react-query';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import type { Page, PageCursor } from '@/lib/firebase/fetchDocuments';
import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';

import { getFollowStore } from '../store';

/** Pages through profiles, without those of blocked users. */
export function useProfilePages(
  queryKey: QueryKey,
  fetchPage: (session: Session, cursor: PageCursor) => Promise<Page<PublicProfile>>,
): PagedQuery<PublicProfile> {
  const session = useSession();
  // Loads the follows beside the rows, so that their buttons do not start disabled.
  getFollowStore(session);
  const blockedUserIds = useBlockedUserIds();
  const query = usePagedQuery({ queryKey, fetchPage: (cursor) => fetchPage(session, cursor) });
  return { ...query, items: query.items.filter(({ id }) => !blockedUserIds.has(id)) };
}
