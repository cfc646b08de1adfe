import { documentIdSchema, type PublicProfile } from '@inkgrove/domain';
import { useCallback, useEffect } from 'react';

import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';
import { removeDeviceCopies } from '@/lib/storage/deviceCopies';

import { subscribeToProfile } from '../api/profiles';

/** `data` is null for an unknown, anonymous or deleted user, and for a malformed `userId`. */
export function usePublicProfile(userId: string): LiveData<PublicProfile | null> {
  const session = useSession();
  const isValidId = documentIdSchema.safeParse(userId).success;
  const subscribe = useCallback<Subscribe<PublicProfile | null>>(
    (observer) => subscribeToProfile(session, userId, observer),
    [session, userId],
  );
  const liveProfile = useLiveData(isValidId ? subscribe : null);
  const isRemoved = liveProfile.data === null;
  useEffect(() => {
    if (isRemoved) removeDeviceCopies(session, userId);
  }, [session, userId, isRemoved]);
  return isValidId ? liveProfile : { ...liveProfile, data: null };
}
