import type { Book } from '@inkgrove/domain';
import { useState } from 'react';

import { useListActions } from '@/features/reading-list/hooks/useListActions';

interface ProgressEditor {
  /** The `bookId` for ProgressSheet: null while it is closed. */
  editedBookId: string | null;
  /** Adds the book to Reading first when it is not on the list. */
  openEditor: () => void;
  closeEditor: () => void;
}

export function useProgressEditor(book: Book | null): ProgressEditor {
  const { addBook } = useListActions();
  const [isOpen, setIsOpen] = useState(false);
  return {
    editedBookId: isOpen && book ? book.id : null,
    openEditor: () => {
      if (book) {
        void addBook(book, 'reading').then(setIsOpen);
      }
    },
    closeEditor: () => setIsOpen(false),
  };
}
