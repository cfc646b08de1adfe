import type { ListEntry, ListEntryChanges } from '@inkgrove/domain';

import { useListActions } from './useListActions';

export interface EntrySheetProps {
  entry: ListEntry;
  onClose: () => void;
}

/** Returns a function that saves `changes` and closes the sheet. After a failure the form stays. */
export function useEntrySheetSave({
  entry,
  onClose,
}: EntrySheetProps): (changes: ListEntryChanges) => Promise<void> {
  const { editEntry } = useListActions();
  return async (changes) => {
    if (await editEntry(entry.bookId, () => changes)) {
      onClose();
    }
  };
}
