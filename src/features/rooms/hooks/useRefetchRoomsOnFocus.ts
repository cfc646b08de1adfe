import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { runInBackground } from '@/lib/reportError';

import { ROOMS_QUERY_KEY } from '../api/rooms';

/** Refetches stale room lists on return to the screen, by when the server has recounted members. */
export function useRefetchRoomsOnFocus(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: [ROOMS_QUERY_KEY], type: 'active', stale: true } as const;
      runInBackground(
        'refetchRooms',
        queryClient.refetchQueries(filters, { cancelRefetch: false }),
      );
    }, [queryClient]),
  );
}
