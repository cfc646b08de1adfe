import { SECOND_MS } from '@inkgrove/domain';
import { useCallback, useSyncExternalStore } from 'react';

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS / 4);
  return () => clearInterval(timer);
}

/** Reads the clock on each tick, since timers pause while the user is in the mail app. */
export function useSecondsUntil(time: number): number {
  const getSeconds = useCallback(
    () => Math.max(0, Math.ceil((time - Date.now()) / SECOND_MS)),
    [time],
  );
  return useSyncExternalStore(subscribeToClock, getSeconds);
}
