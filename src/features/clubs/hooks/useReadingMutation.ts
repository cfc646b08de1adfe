import type { CallableContract } from '@inkgrove/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '@/components/showErrorToast';
import { useSession } from '@/lib/session/useSession';

import { callReadingFunction } from '../api/clubReading';

/** Calls a function that changes what a club reads. A toast shows a failure, unless the caller does. */
export function useReadingMutation<Request>(
  contract: CallableContract<Request, object>,
  { hasInlineError = false } = {},
): UseMutationResult<object, Error, Request> {
  const session = useSession();
  return useMutation<object, Error, Request>({
    mutationFn: (request) => callReadingFunction(session, contract, request),
    onError: hasInlineError ? undefined : showErrorToast,
  });
}
