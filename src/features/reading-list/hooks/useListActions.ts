import {
  type Book,
  finishReadToday,
  hasHistory,
  LIST_STATUS_LABELS,
  type ListEntry,
  type ListStatus,
} from '@inkgrove/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import Eraser from 'lucide-react-native/icons/eraser';
import { useMemo } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { confirmAction } from '@/components/dialogs';
import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import { useSession } from '@/lib/session/useSession';

import { type EntryEditor, getReadingListStore, type ReadingListState } from '../store';

/** Each action resolves to true once stored on the device. On failure it shows the reason. */
interface ListActions {
  addBook: (book: Book, status?: ListStatus, getChanges?: EntryEditor) => Promise<boolean>;
  editEntry: (bookId: string, getChanges: EntryEditor, shownEntry?: ListEntry) => Promise<boolean>;
  /** Asks whether the book is finished, and marks it as Read if so. */
  proposeRead: (bookId: string, reason: string) => Promise<boolean>;
  /** Offers Undo in a toast. */
  removeBook: (book: Book) => Promise<boolean>;
  /** Asks first, since it cannot be undone. */
  eraseBook: (book: Book) => Promise<boolean>;
}

export async function reportOutcome(action: Promise<unknown>): Promise<boolean> {
  try {
    await action;
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

function createListActions(store: StoreApi<ReadingListState>): ListActions {
  const list = store.getState();
  return {
    addBook: async (book, status, getChanges) => {
      const getEntry = (): ListEntry | undefined => store.getState().entriesByBookId.get(book.id);
      const knownEntry = getEntry();
      const isAdded = await reportOutcome(list.addBook(book, status, getChanges));
      if (isAdded && knownEntry && knownEntry.deletedAt !== null && hasHistory(knownEntry)) {
        showToast({
          message: `Back in ${LIST_STATUS_LABELS[(getEntry() ?? knownEntry).status]}`,
          detail: 'With all that you had saved for it.',
        });
      }
      return isAdded;
    },
    editEntry: (bookId, getChanges, shownEntry) =>
      reportOutcome(list.editEntry(bookId, getChanges, shownEntry)),
    proposeRead: async (bookId, reason) => {
      const isAccepted = await confirmAction({
        icon: BookCheck,
        title: 'Finished this book?',
        message: `${reason} Move it to Read?`,
        confirmLabel: 'Mark as Read',
        cancelLabel: 'Not yet',
      });
      return isAccepted && reportOutcome(list.editEntry(bookId, finishReadToday));
    },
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
    eraseBook: async (book) => {
      const isConfirmed = await confirmAction({
        icon: Eraser,
        title: 'Erase your history?',
        message: `Your progress, dates, rating, review and journal entries of ${book.title} are erased on all your devices. This can’t be undone.`,
        confirmLabel: 'Erase',
        isDestructive: true,
      });
      return isConfirmed && reportOutcome(list.eraseEntry(book.id));
    },
  };
}

export function useListActions(): ListActions {
  const store = getReadingListStore(useSession());
  return useMemo(() => createListActions(store), [store]);
}
