import type { ListEntry } from '@inkgrove/domain';

import { showToast } from '@/components/toasts';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import type { EntryEditor } from '@/features/reading-list/store';

type UndoableEdit = (entry: ListEntry, getChanges: EntryEditor, message: string) => Promise<void>;

/** Offers Undo after an edit that leaves the status Read, since such an edit clears `finishedAt`. */
export function useUndoableEdit(): UndoableEdit {
  const { editEntry } = useListActions();
  return async (entry, getChanges, message) => {
    const { bookId, status, currentPage, percent, startedAt, finishedAt, previousReads } = entry;
    const previousFields = {
      status,
      currentPage,
      percent,
      startedAt,
      finishedAt,
      previousReads,
      isAbandoned: false,
    };
    if (await editEntry(bookId, getChanges)) {
      showToast({
        message,
        action: { label: 'Undo', onPress: () => void editEntry(bookId, () => previousFields) },
      });
    }
  };
}
