import { AppError, isJournalNote, type ListEntry, matchesJournalQuery } from '@inkgrove/domain';
import { useMemo, useState } from 'react';

import type { PagedListQuery } from '@/components/PagedList';
import { useIsListLoading } from '@/features/reading-list/hooks/useIsListLoading';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { groupJournalEntries, type JournalGroup } from '../groupJournalEntries';
import { selectNotedMonths, useJournal, useJournalEntries } from './useJournalEntries';

const FIRST_MONTH_COUNT = 2;
const NOT_LOADED_ERROR = new AppError('journal_incomplete', 'the device is offline before a sync');

export interface TimelineItem {
  group: JournalGroup;
  entry: ListEntry;
}

/** With a `bookId` or a `queryText`, lists the matching notes and quotes of every month. */
export function useJournalTimeline(
  bookId: string | null,
  queryText: string,
): PagedListQuery<TimelineItem> {
  const { outbox } = useSession();
  const isOnline = useIsOnline();
  const [monthCount, setMonthCount] = useState(FIRST_MONTH_COUNT);
  const isFiltered = bookId !== null || queryText.trim() !== '';
  const { isComplete, syncError, hasOlderMonths } = useJournal((state) => ({
    isComplete: state.isComplete,
    syncError: state.syncError,
    hasOlderMonths: state.months.length > monthCount,
  }));
  const { entries, isLoading } = useJournalEntries((state) =>
    isFiltered ? selectNotedMonths(state, bookId) : state.months.slice(0, monthCount),
  );
  // Also holds removed books, whose entries stay in the journal.
  const listEntriesByBookId = useReadingList((state) => state.entriesByBookId);
  const isListLoading = useIsListLoading();

  const items = useMemo(() => {
    const shownEntries = entries.filter((entry) => {
      const book = listEntriesByBookId.get(entry.bookId)?.book;
      if (book === undefined || !isFiltered) {
        return book !== undefined;
      }
      return (
        isJournalNote(entry) &&
        (bookId === null || entry.bookId === bookId) &&
        matchesJournalQuery(`${entry.text} ${book.title} ${book.author}`, queryText)
      );
    });
    return groupJournalEntries(shownEntries).flatMap((group) => {
      const entry = listEntriesByBookId.get(group.bookId);
      return entry === undefined ? [] : [{ group, entry }];
    });
  }, [entries, listEntriesByBookId, isFiltered, bookId, queryText]);

  const isWaitingForServer = !isComplete && syncError === null;
  return {
    items,
    error: isWaitingForServer && !isOnline && items.length === 0 ? NOT_LOADED_ERROR : syncError,
    isLoading: isLoading || isListLoading || (isWaitingForServer && isOnline),
    loadNextPage: () => {
      if (hasOlderMonths && !isFiltered && !isLoading) {
        setMonthCount(monthCount + 1);
      }
    },
    // The listener is always live, and restarts by itself after an error.
    refresh: outbox.flush,
  };
}
