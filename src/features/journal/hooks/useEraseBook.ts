import { type Book, createJournalDeletion } from '@inkgrove/domain';

import { showErrorToast } from '@/components/showErrorToast';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useSession } from '@/lib/session/useSession';

import { getJournalStore } from '../stores/journalStore';

/** The function asks, then erases a book's list entry and journal. It resolves to true when done. */
export function useEraseBook(): (book: Book) => Promise<boolean> {
  const { eraseBook } = useListActions();
  const { readAllEntries, saveChanges } = getJournalStore(useSession()).getState();

  return async (book) => {
    try {
      // First, so that nothing is erased while the device lacks part of the journal.
      const entries = (await readAllEntries()).filter(({ bookId }) => bookId === book.id);
      const isErased = await eraseBook(book);
      if (isErased) {
        await saveChanges(entries.map(createJournalDeletion));
      }
      return isErased;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
