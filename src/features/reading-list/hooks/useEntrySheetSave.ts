import type { ListEntry, ListEntryChanges } from '@inkgrove/domain';
import { useState } from 'react';

import { useListActions } from './useListActions';

export interface EntrySheetProps {
  entry: ListEntry;
  onClose: () => void;
}

/**
 * Returns a function that saves `changes` to the entry as the sheet first showed it, and closes the
 * sheet. After a failure the form stays.
 */
export function useEntrySheetSave({
  entry,
  onClose,
}: EntrySheetProps): (changes: ListEntryChanges) => Promise<void> {
  const { editEntry } = useListActions();
  const [shownEntry] = useState(entry);
  return async (changes) => {
    if (await editEntry(entry.bookId, () => changes, shownEntry)) {
      onClose();
    }
  };
}
