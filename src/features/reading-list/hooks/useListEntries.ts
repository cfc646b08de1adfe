import type { ListEntry } from '@inkgrove/domain';

import { useReadingList } from './useReadingList';

/** Returns the entries on the list, unordered; empty until the list is loaded. */
export function useListEntries(): ListEntry[] {
  return useReadingList((state) => state.entries);
}
