import { AppError, SECOND_MS } from '@inkgrove/domain';
import { useCallback, useEffect, useState } from 'react';

import { useIsOnline } from '../useIsOnline';
import type { Observer, Unsubscribe } from './subscriptions';

const FIRST_SNAPSHOT_TIMEOUT_MS = 20 * SECOND_MS;
const NO_SNAPSHOT_ERROR = new AppError('unreachable', 'the listener received no server snapshot');

export type Subscribe<Value> = (observer: Observer<Value>) => Unsubscribe;

export interface LiveData<Value> {
  /** Undefined until the first server snapshot; kept through a later error. */
  data: Value | undefined;
  /** Null unless the listener failed, or there is no data and no connection. */
  error: unknown;
  isLoading: boolean;
  retry: () => void;
}

interface ListenerResult<Value> {
  subscribe: Subscribe<Value>;
  data: Value | undefined;
  error: unknown;
}

/** Listens while mounted. Wrap `subscribe` in `useCallback`; null listens to nothing. */
export function useLiveData<Value>(subscribe: Subscribe<Value> | null): LiveData<Value> {
  const isOnline = useIsOnline();
  const [result, setResult] = useState<ListenerResult<Value> | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (subscribe === null) {
      return undefined;
    }
    const handleError = (error: unknown): void => {
      clearTimeout(timeoutTimer);
      setResult((previous) => ({
        subscribe,
        data: previous?.subscribe === subscribe ? previous.data : undefined,
        error,
      }));
    };
    const timeoutTimer = setTimeout(
      () => handleError(NO_SNAPSHOT_ERROR),
      FIRST_SNAPSHOT_TIMEOUT_MS,
    );
    const unsubscribe = subscribe({
      onData: (data) => {
        clearTimeout(timeoutTimer);
        setResult({ subscribe, data, error: null });
      },
      onError: handleError,
    });
    return () => {
      clearTimeout(timeoutTimer);
      unsubscribe();
    };
  }, [subscribe, attemptCount]);

  const retry = useCallback(() => {
    setResult((previous) => previous && { ...previous, error: null });
    setAttemptCount((count) => count + 1);
  }, []);

  const { data, error } =
    result?.subscribe === subscribe ? result : { data: undefined, error: null };
  const isWaiting = subscribe !== null && data === undefined && error === null;
  return {
    data,
    error: isWaiting && !isOnline ? NO_SNAPSHOT_ERROR : error,
    isLoading: isWaiting && isOnline,
    retry,
  };
}
