import type { CallableContract } from '@inkgrove/domain';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import { triggerHaptic } from '@/components/triggerHaptic';
import { useSession } from '@/lib/session/useSession';

import { callEventFunction } from '../api/eventDocuments';
import { EVENTS_QUERY_KEY } from '../eventQueryKeys';

interface EventMutationOptions {
  successMessage?: string;
  /** True when the caller renders `error`; otherwise a toast shows it. */
  hasInlineError?: boolean;
}

/** Calls an event callable, reports the result, and invalidates the event lists. */
export function useEventMutation<Request>(
  contract: CallableContract<Request, object>,
  { successMessage, hasInlineError = false }: EventMutationOptions = {},
): UseMutationResult<object, Error, Request> {
  const session = useSession();
  const queryClient = useQueryClient();

  return useMutation<object, Error, Request>({
    mutationFn: (request: Request) => callEventFunction(session, contract, request),
    onSuccess: () => {
      triggerHaptic('success');
      if (successMessage !== undefined) {
        showToast({ tone: 'success', message: successMessage });
      }
    },
    onError: hasInlineError ? undefined : showErrorToast,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: EVENTS_QUERY_KEY }),
  });
}
