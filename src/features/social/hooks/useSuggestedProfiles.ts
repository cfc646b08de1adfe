import type { PublicProfile } from '@inkgrove/domain';

import type { PagedQuery } from '@/lib/firebase/usePagedQuery';
import { useSession } from '@/lib/session/useSession';

import { fetchSuggestedProfiles, PROFILE_PAGE_SIZE } from '../api/profiles';
import { useProfilePages } from './useProfilePages';

export function useSuggestedProfiles(pageSize = PROFILE_PAGE_SIZE): PagedQuery<PublicProfile> {
  const { uid } = useSession();
  const query = useProfilePages(['suggestedProfiles', pageSize], (session, cursor) =>
    fetchSuggestedProfiles(session, pageSize, cursor),
  );
  return { ...query, items: query.items.filter(({ id }) => id !== uid) };
}
