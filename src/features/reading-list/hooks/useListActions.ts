import type { Book, ListStatus } from '@inkgrove/domain';
import { useMemo } from 'react';

import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import { useSession } from '@/lib/session/useSession';

import { type EntryEditor, getReadingListStore, type ReadingListState } from '../store';

/** Each action resolves to true once stored on the device. On failure it shows the reason. */
interface ListActions {
  addBook: (book: Book, status?: ListStatus) => Promise<boolean>;
  editEntry: (bookId: string, getChanges: EntryEditor) => Promise<boolean>;
  /** Offers Undo in a toast. */
  removeBook: (book: Book) => Promise<boolean>;
}

async function reportOutcome(action: Promise<void>): Promise<boolean> {
  try {
    await action;
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

function createListActions(list: ReadingListState): ListActions {
  return {
    addBook: (book, status) => reportOutcome(list.addBook(book, status)),
    editEntry: (bookId, getChanges) => reportOutcome(list.editEntry(bookId, getChanges)),
    removeBook: async (book) => {
      const isRemoved = await reportOutcome(list.removeEntry(book.id));
      if (isRemoved) {
        showToast({
          message: 'Removed from your list',
          detail: book.title,
          action: { label: 'Undo', onPress: () => void reportOutcome(list.restoreEntry(book.id)) },
        });
      }
      return isRemoved;
    },
  };
}

export function useListActions(): ListActions {
  const store = getReadingListStore(useSession());
  return useMemo(() => createListActions(store.getState()), [store]);
}
