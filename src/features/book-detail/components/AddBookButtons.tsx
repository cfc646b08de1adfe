import { type Book, finishRead, hasFinishedBook, hasHistory } from '@inkgrove/domain';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookCheck from 'lucide-react-native/icons/book-check';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useEraseBook } from '@/features/journal/hooks/useEraseBook';
import { FinishDateSheet } from '@/features/reading-list/components/FinishDateSheet';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';

interface AddBookButtonsProps {
  book: Book;
  onMarkedRead: () => void;
}

/** Adds a book as Read. The other two statuses are in the screen's footer. */
export function AddBookButtons({ book, onMarkedRead }: AddBookButtonsProps): ReactElement {
  const { addBook } = useListActions();
  const eraseBook = useEraseBook();
  const removedEntry = useReadingList((state) => state.entriesByBookId.get(book.id));
  const [isAskingDate, setIsAskingDate] = useState(false);

  async function addFinishedBook(finishedAt: string | null): Promise<void> {
    if (await addBook(book, 'read', (entry) => finishRead(entry, finishedAt))) {
      onMarkedRead();
    }
  }

  function markAlreadyRead(): void {
    if (removedEntry && hasFinishedBook(removedEntry)) {
      void addBook(book, 'read');
    } else {
      setIsAskingDate(true);
    }
  }

  return (
    <>
      <Button
        label="Already read"
        icon={BookCheck}
        variant="outline"
        size="medium"
        onPress={markAlreadyRead}
      />
      {removedEntry && hasHistory(removedEntry) && (
        <Notice
          icon={ArchiveRestore}
          title="You removed this book"
          message="Add it again and your progress, dates, rating and review come back. Only you can see them now."
          action={{ label: 'Erase them', onPress: () => void eraseBook(book) }}
        />
      )}
      {isAskingDate && (
        <FinishDateSheet
          onSelect={(finishedAt) => void addFinishedBook(finishedAt)}
          onClose={() => setIsAskingDate(false)}
        />
      )}
    </>
  );
}
