import type { MergeAccountRequest, User } from '@inkgrove/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import { showToast } from '@/components/toasts';
import { getDetailPath } from '@/lib/detailPaths';
import { useSession } from '@/lib/session/useSession';
import { useSessionManager } from '@/lib/session/useSessionManager';

import { mergeAccount } from '../api';
import { runWhenSessionOpens } from '../runWhenSessionOpens';

function announceMerge({ handle }: User): void {
  showToast({
    tone: 'success',
    message: `Signed in as ${handle}`,
    detail: 'Your list was copied.',
  });
}

export function useMergeAccount(): UseMutationResult<void, Error, MergeAccountRequest> {
  const { firebase } = useSession();
  const sessionManager = useSessionManager();
  const { invitationCode } = useLocalSearchParams<{ invitationCode?: string }>();

  // The end of the anonymous session closes every screen and dismisses every toast.
  function continueAs(user: User): void {
    announceMerge(user);
    if (invitationCode !== undefined) {
      router.navigate(getDetailPath('invitation', invitationCode));
    }
  }

  return useMutation({
    mutationFn: (request) => mergeAccount(firebase, request),
    onSuccess: () => runWhenSessionOpens(sessionManager, continueAs),
  });
}
