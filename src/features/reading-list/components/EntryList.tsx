import type { ListEntry } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';

import { PagedList } from '@/components/PagedList';

import { useIsListLoading } from '../hooks/useIsListLoading';
import { useListRefresh } from '../hooks/useListRefresh';
import { useReadingList } from '../hooks/useReadingList';
import { AbandonedGroupToggle } from './AbandonedGroupToggle';
import { ListEntryRow } from './ListEntryRow';
import { ListSkeleton } from './ListSkeleton';

const ABANDONED_TOGGLE = 'abandonedToggle';
type ListItem = ListEntry | typeof ABANDONED_TOGGLE;

interface EntryListProps {
  entries: readonly ListEntry[];
  /** Listed after `entries`, in a group that starts collapsed. */
  abandonedEntries: readonly ListEntry[];
  isSearching: boolean;
  header: ReactElement | null;
  emptyState: ReactElement | null;
}

export function EntryList({
  entries,
  abandonedEntries,
  isSearching,
  header,
  emptyState,
}: EntryListProps): ReactElement {
  const syncError = useReadingList((state) => state.syncError);
  const isComplete = useReadingList((state) => state.isComplete);
  const isLoading = useIsListLoading();
  const { isRefreshing, refresh } = useListRefresh();
  const [isToggledOpen, setIsToggledOpen] = useState<boolean | null>(null);
  const isExpanded = isToggledOpen ?? isSearching;

  const items: readonly ListItem[] =
    abandonedEntries.length === 0
      ? entries
      : [...entries, ABANDONED_TOGGLE, ...(isExpanded ? abandonedEntries : [])];

  // A segment known to be empty keeps its empty state, whose actions work without the server.
  const error = isComplete && items.length === 0 ? null : syncError;

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return item === ABANDONED_TOGGLE ? (
      <AbandonedGroupToggle
        count={abandonedEntries.length}
        isExpanded={isExpanded}
        onToggle={() => setIsToggledOpen(!isExpanded)}
      />
    ) : (
      <ListEntryRow entry={item} />
    );
  }

  return (
    <PagedList
      query={{
        items,
        error,
        isLoading,
        isLoadingNextPage: isLoading && items.length > 0,
        isRefreshing,
        refresh,
      }}
      keyExtractor={(item) => (item === ABANDONED_TOGGLE ? item : item.bookId)}
      renderItem={renderItem}
      ListHeaderComponent={header}
      emptyState={emptyState}
      skeleton={<ListSkeleton />}
      gap={10}
      initialNumToRender={6}
      windowSize={7}
    />
  );
}
