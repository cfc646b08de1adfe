import { isReread, type ListEntry } from '@inkgrove/domain';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigateBack';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { BookRow } from '@/features/books/components/BookRow';
import { PageCountSheet } from '@/features/reading-list/components/PageCountSheet';
import { ReadingDatesSheet } from '@/features/reading-list/components/ReadingDatesSheet';
import { useIsListLoading } from '@/features/reading-list/hooks/useIsListLoading';
import { useListRefresh } from '@/features/reading-list/hooks/useListRefresh';
import { openBookDetail } from '@/features/reading-list/navigation';

import { useIncompleteEntries } from '../hooks/useIncompleteEntries';

const paramsSchema = z.object({
  detail: z.enum(['pageCount', 'finishDate']).catch('pageCount'),
  year: z.coerce
    .number()
    .int()
    .catch(() => new Date().getFullYear()),
});

const TEXTS = {
  pageCount: { title: 'No page count', actionLabel: 'Add pages' },
  finishDate: { title: 'No finish date', actionLabel: 'Add date' },
};

/** The finished books that Statistics leaves out, each with a way to complete it. */
export function MissingDetailsScreen(): ReactElement {
  const { detail, year } = paramsSchema.parse(useLocalSearchParams());
  const entries = useIncompleteEntries(detail, year);
  const isLoading = useIsListLoading();
  const listRefresh = useListRefresh();
  const [editedEntry, setEditedEntry] = useState<ListEntry | null>(null);
  const { title, actionLabel } = TEXTS[detail];

  function renderSheet(entry: ListEntry): ReactElement {
    const sheetProps = { entry, onClose: () => setEditedEntry(null) };
    const readIndex = isReread(entry) ? entry.previousReads.length - 1 : undefined;
    return detail === 'pageCount' ? (
      <PageCountSheet {...sheetProps} />
    ) : (
      <ReadingDatesSheet {...sheetProps} readIndex={readIndex} />
    );
  }

  return (
    <Screen header={<StackHeader title={title} />}>
      <PagedList
        query={{ items: entries, isLoading, ...listRefresh }}
        keyExtractor={({ bookId }) => bookId}
        renderItem={({ item: entry }) => (
          <BookRow
            book={entry.book}
            onPress={() => openBookDetail(entry.bookId)}
            trailing={
              <Button
                label={actionLabel}
                aria-label={`${actionLabel} for ${entry.book.title}`}
                variant="secondary"
                size="small"
                onPress={() => setEditedEntry(entry)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title="Nothing is missing"
            message="Your statistics include every one of these books."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        }
      />
      {editedEntry && renderSheet(editedEntry)}
    </Screen>
  );
}
