import { type ListEntry, listFieldGroups, pickFieldGroups } from '@inkgrove/domain';

import { showToast } from '@/components/toasts';

import type { EntryEditor } from '../store';
import { useListActions } from './useListActions';

type UndoableEdit = (
  entry: ListEntry,
  getChanges: EntryEditor,
  message: string,
) => Promise<boolean>;

/** Offers Undo after an edit that replaces a page, a date or a whole read. */
export function useUndoableEdit(): UndoableEdit {
  const { editEntry } = useListActions();
  return async (entry, getChanges, message) => {
    const undoEdit = (): void =>
      void editEntry(entry.bookId, (_, today) =>
        pickFieldGroups(entry, listFieldGroups(getChanges(entry, today))),
      );
    const isSaved = await editEntry(entry.bookId, getChanges, entry);
    if (isSaved) {
      showToast({ message, action: { label: 'Undo', onPress: undoEdit } });
    }
    return isSaved;
  };
}
