import { AppError } from '@inkgrove/domain';
import { createStore } from 'zustand/vanilla';

import { getQueryClient } from './getQueryClient';
import type { Session } from './Session';

test.each([
  ['unreachable', true, 2],
  ['unreachable', false, 1],
  ['permission_denied', true, 1],
] as const)(
  'a query that fails with %s while isOnline is %s runs %i times',
  async (reason, isOnline, expectedCallCount) => {
    const session: Partial<Session> = {
      connectivity: createStore<{ isOnline: boolean }>(() => ({ isOnline })),
      onDispose: jest.fn(),
    };
    const queryFn = jest.fn().mockRejectedValue(new AppError(reason, 'the request failed'));

    await getQueryClient(session as Session).prefetchQuery({
      queryKey: ['rooms'],
      queryFn,
      retryDelay: 0,
      gcTime: Infinity,
    });

    expect(queryFn).toHaveBeenCalledTimes(expectedCallCount);
  },
);
