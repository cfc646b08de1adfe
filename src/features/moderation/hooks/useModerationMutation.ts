import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/showErrorToast';

/** The first element of every moderation query key. */
export const MODERATION_QUERY_KEY = 'moderation';

/** Reloads the queue and the history after a failure too: another moderator may have acted first. */
export function useModerationMutation<Input>(
  mutationFn: (input: Input) => Promise<void>,
): UseMutationResult<void, unknown, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError: (error) => showErrorToast(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [MODERATION_QUERY_KEY] }),
  });
}
