import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { runInBackground } from '@/lib/reportError';

/** Refetches the queries whose key starts with `queryName`, each time the screen gains focus. */
export function useInvalidateOnFocus(queryName: string): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      runInBackground(
        `invalidateQueries(${queryName})`,
        queryClient.invalidateQueries({ queryKey: [queryName] }, { cancelRefetch: false }),
      );
    }, [queryClient, queryName]),
  );
}
