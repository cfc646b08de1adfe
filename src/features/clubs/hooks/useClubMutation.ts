import type { CallableContract } from '@inkgrove/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '@/components/showErrorToast';
import { useSession } from '@/lib/session/useSession';

import { callClubFunction } from '../api';

interface ClubMutationOptions<Response> {
  /** True when the caller shows a failure itself. Otherwise a toast does. */
  hasInlineError?: boolean;
  onSuccess?: (response: Response) => void;
}

/** Calls a function that changes a club. */
export function useClubMutation<Request, Response>(
  contract: CallableContract<Request, Response>,
  { hasInlineError = false, onSuccess }: ClubMutationOptions<Response> = {},
): UseMutationResult<Response, Error, Request> {
  const session = useSession();
  return useMutation<Response, Error, Request>({
    mutationFn: (request) => callClubFunction(session, contract, request),
    onSuccess,
    onError: hasInlineError ? undefined : (error) => showErrorToast(error),
  });
}
