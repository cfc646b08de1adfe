import { useIsOnline } from '@/lib/useIsOnline';

import { useReadingList } from './useReadingList';

/** True while the device cache is read, and during the first sync on this device. */
export function useIsListLoading(): boolean {
  const isOnline = useIsOnline();
  return useReadingList(
    ({ isLoaded, isComplete, syncError }) =>
      !isLoaded || (isOnline && !isComplete && syncError === null),
  );
}
