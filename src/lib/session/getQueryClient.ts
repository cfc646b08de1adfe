import { SECOND_MS } from '@inkgrove/domain';
import { QueryClient } from '@tanstack/react-query';

import { runInBackground } from '../reportError';
import { memoizePerSession } from './memoizePerSession';

export const getQueryClient = memoizePerSession((session) => {
  // An offline request fails at once, so a screen shows why instead of waiting.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 30 * SECOND_MS },
      mutations: { networkMode: 'always' },
    },
  });
  session.onDispose(() => queryClient.clear());
  session.onDispose(
    session.connectivity.subscribe(({ isOnline }) => {
      if (isOnline) {
        runInBackground(
          'refetchQueries',
          queryClient.refetchQueries({ type: 'active', stale: true }),
        );
      }
    }),
  );
  return queryClient;
});
