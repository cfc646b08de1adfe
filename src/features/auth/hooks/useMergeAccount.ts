import type { CodeSubmission } from '@inkgrove/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/toasts';
import type { SessionManager } from '@/lib/session/createSessionManager';
import { useSession } from '@/lib/session/useSession';
import { useSessionManager } from '@/lib/session/useSessionManager';

import { mergeAccount } from '../api';

/** Waits for the next session, since the end of the anonymous one dismisses every toast. */
function announceMerge({ store }: SessionManager): void {
  const unsubscribe = store.subscribe((state) => {
    if (state.status !== 'starting') {
      unsubscribe();
    }
    if (state.status === 'ready') {
      const { handle } = state.session.userStore.getState();
      showToast({
        tone: 'success',
        message: `Signed in as ${handle}`,
        detail: 'Your list was copied.',
      });
    }
  });
}

export function useMergeAccount(): UseMutationResult<void, Error, CodeSubmission> {
  const { firebase } = useSession();
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: (submission) => mergeAccount(firebase, submission),
    onSuccess: () => announceMerge(sessionManager),
  });
}
