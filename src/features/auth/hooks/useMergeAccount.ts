import type { MergeAccountRequest, User } from '@inkgrove/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/toasts';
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
  return useMutation({
    mutationFn: (request) => mergeAccount(firebase, request),
    // The end of the anonymous session dismisses every toast.
    onSuccess: () => runWhenSessionOpens(sessionManager, announceMerge),
  });
}
