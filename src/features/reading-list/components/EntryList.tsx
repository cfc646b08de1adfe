import type { ListEntry } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';

import { PagedList } from '@/components/PagedList';

import { useIsListLoading } from '../hooks/useIsListLoading';
import { useListRefresh } from '../hooks/useListRefresh';
import { useReadingList } from '../hooks/useReadingList';
import { openBookDetail } from '../navigation';
import { AbandonedGroupToggle } from './AbandonedGroupToggle';
import { CoverGridRow, GRID_COLUMN_COUNT } from './CoverGridRow';
import { ListEntryRow } from './ListEntryRow';
import { ListSkeleton } from './ListSkeleton';

const ABANDONED_TOGGLE = 'abandonedToggle';
/** An array is one row of the cover grid. */
type ListItem = ListEntry | ListEntry[] | typeof ABANDONED_TOGGLE;

function createGridRows(entries: readonly ListEntry[]): ListEntry[][] {
  return Array.from({ length: Math.ceil(entries.length / GRID_COLUMN_COUNT) }, (_, rowIndex) =>
    entries.slice(rowIndex * GRID_COLUMN_COUNT, (rowIndex + 1) * GRID_COLUMN_COUNT),
  );
}

function getItemKey(item: ListItem): string {
  return item === ABANDONED_TOGGLE
    ? item
    : [item]
        .flat()
        .map(({ bookId }) => bookId)
        .join();
}

interface EntryListProps {
  entries: readonly ListEntry[];
  /** Listed after `entries`, in a group that starts collapsed. */
  abandonedEntries: readonly ListEntry[];
  isSearching: boolean;
  isGrid: boolean;
  header: ReactElement | null;
  emptyState: ReactElement | null;
  /** Null unless books are being selected. */
  selectedBookIds: ReadonlySet<string> | null;
  onChangeSelection: (bookIds: ReadonlySet<string>) => void;
  onUpdateProgress: (bookId: string) => void;
}

export function EntryList({
  entries,
  abandonedEntries,
  isSearching,
  isGrid,
  header,
  emptyState,
  selectedBookIds,
  onChangeSelection,
  onUpdateProgress,
}: EntryListProps): ReactElement {
  const syncError = useReadingList((state) => state.syncError);
  const isComplete = useReadingList((state) => state.isComplete);
  const isLoading = useIsListLoading();
  const { isRefreshing, refresh } = useListRefresh();
  const [isToggledOpen, setIsToggledOpen] = useState<boolean | null>(null);
  const isExpanded = isToggledOpen ?? isSearching;

  const arrangeEntries = (group: readonly ListEntry[]): readonly ListItem[] =>
    isGrid ? createGridRows(group) : group;
  const items: readonly ListItem[] =
    abandonedEntries.length === 0
      ? arrangeEntries(entries)
      : [
          ...arrangeEntries(entries),
          ABANDONED_TOGGLE,
          ...arrangeEntries(isExpanded ? abandonedEntries : []),
        ];

  // A segment known to be empty keeps its empty state, whose actions work without the server.
  const error = isComplete && items.length === 0 ? null : syncError;

  function toggleSelection(bookId: string): void {
    const bookIds = new Set(selectedBookIds);
    if (!bookIds.delete(bookId)) {
      bookIds.add(bookId);
    }
    onChangeSelection(bookIds);
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    const onPress = selectedBookIds === null ? openBookDetail : toggleSelection;
    if (item === ABANDONED_TOGGLE) {
      return (
        <AbandonedGroupToggle
          count={abandonedEntries.length}
          isExpanded={isExpanded}
          onToggle={() => setIsToggledOpen(!isExpanded)}
        />
      );
    }
    return Array.isArray(item) ? (
      <CoverGridRow
        entries={item}
        selectedBookIds={selectedBookIds}
        onPress={onPress}
        onUpdateProgress={onUpdateProgress}
      />
    ) : (
      <ListEntryRow
        entry={item}
        isSelected={selectedBookIds?.has(item.bookId)}
        onPress={onPress}
        onUpdateProgress={onUpdateProgress}
      />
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
      keyExtractor={getItemKey}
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
