import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/showErrorToast';

/** The first element of the query keys of followers, followees and follow requests. */
export const FOLLOWS_QUERY_KEY = ['follows'] as const;

/** Reloads the lists after a failure too, since the other reader may have acted first. */
export function useFollowerMutation<Input = void>(
  mutationFn: (input: Input) => Promise<void>,
): UseMutationResult<void, unknown, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError: (error) => showErrorToast(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: FOLLOWS_QUERY_KEY }),
  });
}
