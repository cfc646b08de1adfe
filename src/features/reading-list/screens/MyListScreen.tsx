import {
  countFilterConditions,
  LIST_STATUS_LABELS,
  LIST_STATUSES,
  type ListFilter,
  listUpNextEntries,
} from '@inkgrove/domain';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatCount } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';

import { EntryList } from '../components/EntryList';
import { FailedChangesNotice } from '../components/FailedChangesNotice';
import { FilterSheet } from '../components/FilterSheet';
import { ListEmptyState } from '../components/ListEmptyState';
import { ListOfflineNotice } from '../components/ListOfflineNotice';
import { ListToolbar } from '../components/ListToolbar';
import { MyListHeader } from '../components/MyListHeader';
import { ProgressSheet } from '../components/ProgressSheet';
import { ReadingNowCard } from '../components/ReadingNowCard';
import { ReviewConflictNotice } from '../components/ReviewConflictNotice';
import { SelectionBar } from '../components/SelectionBar';
import { UpNextCard } from '../components/UpNextCard';
import { useBookMarks } from '../hooks/useBookMarks';
import { useListSections } from '../hooks/useListSections';
import { useReadingList } from '../hooks/useReadingList';
import { findNonEmptyStatus } from '../listSections';
import { getListLayoutStore } from '../stores/listLayoutStore';

const MIN_TOOLBAR_ROW_COUNT = 3;

export function MyListScreen(): ReactElement {
  const [searchText, setSearchText] = useState<string | null>(null);
  const [progressBookId, setProgressBookId] = useState<string | null>(null);
  const [filter, setFilter] = useState<ListFilter>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [selectedBookIds, setSelectedBookIds] = useState<ReadonlySet<string> | null>(null);
  const query = useDeferredValue(searchText?.trim() ?? '');
  const isFiltered = countFilterConditions(filter) > 0;
  const sections = useListSections(query, filter);
  const marksByBookId = useBookMarks((state) => state.marksByBookId);
  const isGrid = useStore(getListLayoutStore(useSession()), (state) => state.isGrid);

  const nonEmptyStatus = findNonEmptyStatus(sections);
  const status = useReadingList((state) => state.selectedStatus) ?? nonEmptyStatus ?? 'want';
  const selectStatus = useReadingList((state) => state.selectStatus);
  const { entries, count } = sections[status];
  const showsCards = query === '' && !isFiltered && selectedBookIds === null;
  const featuredEntry =
    showsCards && status === 'reading'
      ? entries.find(({ bookId }) => !marksByBookId.get(bookId)?.isPaused)
      : undefined;
  const upNextEntries =
    showsCards && status === 'want' ? listUpNextEntries(entries, marksByBookId) : [];
  const rowEntries = entries.filter(
    (entry) => entry !== featuredEntry && !upNextEntries.includes(entry),
  );
  const hasCard = rowEntries.length < entries.length;
  // The toolbar is the only way out of a filter or the grid.
  const hasToolbar = isFiltered || rowEntries.length >= (isGrid ? 1 : MIN_TOOLBAR_ROW_COUNT);

  const listHeader = (
    <View className="gap-2">
      {featuredEntry && (
        <ReadingNowCard
          entry={featuredEntry}
          onUpdateProgress={() => setProgressBookId(featuredEntry.bookId)}
        />
      )}
      {upNextEntries.length > 0 && <UpNextCard entries={upNextEntries} />}
      {hasToolbar && (
        <ListToolbar
          heading={featuredEntry ? 'Also reading' : formatCount(count, 'book')}
          filter={filter}
          onOpenFilter={() => {
            // Otherwise the default segment would follow the matches.
            selectStatus(status);
            setIsFilterOpen(true);
          }}
          onStartSelection={() => setSelectedBookIds(new Set())}
        />
      )}
    </View>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      icon={ListFilterIcon}
      title={`No match in ${LIST_STATUS_LABELS[status]}`}
      action={{ label: 'Clear filters', onPress: () => setFilter({}) }}
    />
  ) : (
    <ListEmptyState
      status={status}
      nonEmptyStatus={nonEmptyStatus}
      query={query}
      onSelectStatus={selectStatus}
    />
  );

  return (
    <Screen
      gradient="forest"
      edges={['top']}
      header={
        <MyListHeader
          isListEmpty={nonEmptyStatus === null && searchText === null && !isFiltered}
          searchText={searchText}
          onChangeSearchText={setSearchText}
        />
      }
    >
      <SegmentedControl
        label="Books by status"
        options={LIST_STATUSES.map((value) => ({
          value,
          label: LIST_STATUS_LABELS[value],
          count: sections[value].count,
        }))}
        value={status}
        onChange={selectStatus}
        className="mx-5 mb-3"
      />
      <ListOfflineNotice className="pb-3 pt-0" />
      <FailedChangesNotice className="mx-5 mb-3" />
      <ReviewConflictNotice className="mx-5 mb-3" />
      {selectedBookIds && (
        <SelectionBar
          bookIds={selectedBookIds}
          onSelectAll={() =>
            setSelectedBookIds(
              new Set([...selectedBookIds, ...entries.map(({ bookId }) => bookId)]),
            )
          }
          onClose={() => setSelectedBookIds(null)}
        />
      )}
      <EntryList
        // Another status or query starts at scroll offset 0.
        key={`${status}:${query}`}
        entries={rowEntries}
        isGrid={isGrid}
        abandonedEntries={status === 'reading' ? sections.abandoned.entries : []}
        isSearching={query !== '' || isFiltered}
        header={hasCard || hasToolbar ? listHeader : null}
        emptyState={hasCard ? null : emptyState}
        selectedBookIds={selectedBookIds}
        onChangeSelection={setSelectedBookIds}
        onUpdateProgress={setProgressBookId}
      />
      <ProgressSheet bookId={progressBookId} onClose={() => setProgressBookId(null)} />
      {isFilterOpen && (
        <FilterSheet filter={filter} onChange={setFilter} onClose={() => setIsFilterOpen(false)} />
      )}
    </Screen>
  );
}
