import { countFilterConditions, type ListFilter, matchesListFilter } from '@inkgrove/domain';
import { useMemo } from 'react';

import {
  createListSections,
  filterListSections,
  type ListSections,
  searchListSections,
} from '../listSections';
import { useBookMarks } from './useBookMarks';
import { useListEntries } from './useListEntries';
import { useReadingList } from './useReadingList';

/** Returns the sorted matches of both arguments, from the stored preview until the list is loaded. */
export function useListSections(query: string, filter: ListFilter): ListSections {
  const entries = useListEntries();
  const sortOrder = useReadingList((state) => state.sortOrder);
  const preview = useReadingList((state) => state.preview);
  const sections = useMemo(
    () => preview?.sections ?? createListSections(entries, sortOrder),
    [entries, preview, sortOrder],
  );
  const marksByBookId = useBookMarks((state) => state.marksByBookId);
  return useMemo(() => {
    const matches = searchListSections(sections, query);
    return countFilterConditions(filter) === 0
      ? matches
      : filterListSections(matches, (entry) =>
          matchesListFilter(entry, marksByBookId.get(entry.bookId), filter),
        );
  }, [sections, query, filter, marksByBookId]);
}
