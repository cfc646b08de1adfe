import { listEntriesWithoutPageCount, type ListEntry, listUndatedEntries } from '@inkgrove/domain';
import { useMemo } from 'react';

import { useListEntries } from '@/features/reading-list/hooks/useListEntries';

export type MissingDetail = 'pageCount' | 'finishDate';

/** Returns the finished books that the statistics of `year` leave out for lack of `detail`. */
export function useIncompleteEntries(detail: MissingDetail, year: number): ListEntry[] {
  const entries = useListEntries();
  return useMemo(
    () =>
      detail === 'pageCount'
        ? listEntriesWithoutPageCount(entries, year)
        : listUndatedEntries(entries),
    [detail, entries, year],
  );
}
