import { useMemo } from 'react';

import { createListSections, type ListSections, searchListSections } from '../listSections';
import { useListEntries } from './useListEntries';
import { useReadingList } from './useReadingList';

/** Returns the sorted matches of `query`, from the stored preview until the list is loaded. */
export function useListSections(query: string): ListSections {
  const entries = useListEntries();
  const sortOrder = useReadingList((state) => state.sortOrder);
  const preview = useReadingList((state) => state.preview);
  const sections = useMemo(
    () => preview?.sections ?? createListSections(entries, sortOrder),
    [entries, preview, sortOrder],
  );
  return useMemo(() => searchListSections(sections, query), [sections, query]);
}
