import { SECOND_MS } from '@inkgrove/domain';
import { QueryClient } from '@tanstack/react-query';

import { getErrorReason } from '../getErrorReason';
import { runInBackground } from '../reportError';
import { memoizePerSession } from './memoizePerSession';

export const getQueryClient = memoizePerSession((session) => {
  // After a return from the background, Firestore can report itself offline while it reconnects.
  function shouldRetryQuery(retryCount: number, error: unknown): boolean {
    const { isOnline } = session.connectivity.getState();
    return retryCount === 0 && isOnline && getErrorReason(error) === 'unreachable';
  }

  // An offline request fails at once, so a screen shows why instead of waiting.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: shouldRetryQuery, staleTime: 30 * SECOND_MS },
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
