import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getDetailPath } from '@/lib/detailPaths';
import { useSession } from '@/lib/session/useSession';

import { hasPublicProfile } from '../api';

/** The returned function resolves to false, without navigating, for a user who has no profile. */
export function useOpenProfileIfLinked(): (userId: string) => Promise<boolean> {
  const session = useSession();
  const queryClient = useQueryClient();

  return async (userId) => {
    const isLinked = await queryClient.fetchQuery({
      queryKey: ['hasPublicProfile', userId],
      queryFn: () => hasPublicProfile(session, userId),
    });
    if (isLinked) {
      router.navigate(getDetailPath('reader', userId));
    }
    return isLinked;
  };
}
