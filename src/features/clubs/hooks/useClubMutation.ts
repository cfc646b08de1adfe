import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/showErrorToast';

/** Runs one membership action at a time, and shows its failure as a toast. */
export function useClubMutation(): {
  runAction: (action: () => Promise<unknown>) => void;
  isPending: boolean;
} {
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onError: (error) => showErrorToast(error),
  });
  return { runAction: (action) => mutate(action), isPending };
}
