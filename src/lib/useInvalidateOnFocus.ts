import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { runInBackground } from './reportError';

/** Refetches the queries under `queryKey`, a constant, each time the screen gains the focus. */
export function useInvalidateOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      runInBackground(
        'invalidateQueries',
        queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
      );
    }, [queryClient, queryKey]),
  );
}
