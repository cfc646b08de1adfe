import { LIST_STATUS_LABELS, LIST_STATUSES } from '@inkgrove/domain';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumbers';

import { EntryList } from '../components/EntryList';
import { FailedChangesNotice } from '../components/FailedChangesNotice';
import { ListEmptyState } from '../components/ListEmptyState';
import { ListOfflineNotice } from '../components/ListOfflineNotice';
import { MyListHeader } from '../components/MyListHeader';
import { ProgressSheet } from '../components/ProgressSheet';
import { ReadingNowCard } from '../components/ReadingNowCard';
import { ReviewConflictNotice } from '../components/ReviewConflictNotice';
import { SortControl } from '../components/SortControl';
import { useListSections } from '../hooks/useListSections';
import { useReadingList } from '../hooks/useReadingList';
import { findNonEmptyStatus } from '../listSections';

const MIN_SORTABLE_ROW_COUNT = 3;

export function MyListScreen(): ReactElement {
  const [searchText, setSearchText] = useState<string | null>(null);
  const [progressBookId, setProgressBookId] = useState<string | null>(null);
  const query = useDeferredValue(searchText?.trim() ?? '');
  const isSearching = query !== '';
  const sections = useListSections(query);

  const nonEmptyStatus = findNonEmptyStatus(sections);
  const status = useReadingList((state) => state.selectedStatus) ?? nonEmptyStatus ?? 'want';
  const selectStatus = useReadingList((state) => state.selectStatus);
  const section = sections[status];
  const featuredEntry = status === 'reading' && !isSearching ? section.entries[0] : undefined;
  const rowEntries = featuredEntry ? section.entries.slice(1) : section.entries;
  const isSortable = rowEntries.length >= MIN_SORTABLE_ROW_COUNT;

  const listHeader = (
    <View className="gap-2">
      {featuredEntry && (
        <ReadingNowCard
          entry={featuredEntry}
          onUpdateProgress={() => setProgressBookId(featuredEntry.bookId)}
        />
      )}
      {isSortable && (
        <View className="-mb-1.5 flex-row items-center justify-between gap-3 pl-1">
          <Text variant="overline" color="muted" className="shrink">
            {featuredEntry ? 'Also reading' : formatCount(section.count, 'book')}
          </Text>
          <SortControl />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      gradient="forest"
      edges={['top']}
      header={
        <MyListHeader
          isListEmpty={nonEmptyStatus === null && searchText === null}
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
      <EntryList
        // Another status or query starts at scroll offset 0.
        key={`${status}:${query}`}
        entries={rowEntries}
        abandonedEntries={status === 'reading' ? sections.abandoned.entries : []}
        isSearching={isSearching}
        header={featuredEntry || isSortable ? listHeader : null}
        emptyState={
          featuredEntry ? null : (
            <ListEmptyState
              status={status}
              nonEmptyStatus={nonEmptyStatus}
              query={query}
              onSelectStatus={selectStatus}
            />
          )
        }
      />
      <ProgressSheet bookId={progressBookId} onClose={() => setProgressBookId(null)} />
    </Screen>
  );
}
