import type { ListEntry } from '@inkgrove/domain';

import { useListEntries } from '@/features/reading-list/hooks/useListEntries';

/** Returns up to `maxCount` of the books that the user is reading, latest edit first. */
export function useEntriesInProgress(maxCount: number): ListEntry[] {
  return useListEntries()
    .filter(({ status, isAbandoned }) => status === 'reading' && !isAbandoned)
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .slice(0, maxCount);
}
