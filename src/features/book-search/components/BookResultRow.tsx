import type { Book } from '@inkgrove/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { BookRow } from '@/features/books/components/BookRow';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { getDetailPath } from '@/lib/detailPaths';

import { OnListIndicator } from './OnListIndicator';

/** The row only opens its book. The plus adds it and stays, for adding several. */
export const BookResultRow = memo(function BookResultRow({ book }: { book: Book }): ReactElement {
  const isOnList = useListEntry(book.id) !== null;
  const { addBook } = useListActions();

  async function addAndAnnounceBook(): Promise<void> {
    if (await addBook(book)) {
      AccessibilityInfo.announceForAccessibility(`${book.title} added to Want to read`);
    }
  }

  return (
    <BookRow
      book={book}
      accessibilityHint="Opens the book"
      onPress={() => router.navigate(getDetailPath('book', book.id))}
      trailing={
        isOnList ? (
          <OnListIndicator />
        ) : (
          <IconButton
            icon={Plus}
            label={`Add ${book.title}`}
            onPress={() => void addAndAnnounceBook()}
          />
        )
      }
    />
  );
});
