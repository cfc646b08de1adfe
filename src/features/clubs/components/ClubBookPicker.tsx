import type { Book } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { FullScreenModal } from '@/components/FullScreenModal';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { BookPicker } from '@/features/book-search/components/BookPicker';

interface ClubBookPickerProps {
  title: string;
  isOpen: boolean;
  onSelect: (book: Book) => void;
  onClose: () => void;
}

/** Closes itself when a book is selected. */
export function ClubBookPicker({
  title,
  isOpen,
  onSelect,
  onClose,
}: ClubBookPickerProps): ReactElement {
  function selectBook(book: Book): void {
    onClose();
    onSelect(book);
  }

  return (
    <FullScreenModal isOpen={isOpen} label={title} onClose={onClose}>
      <Screen header={<StackHeader title={title} onBack={onClose} />}>
        <BookPicker onSelect={selectBook} />
      </Screen>
    </FullScreenModal>
  );
}
