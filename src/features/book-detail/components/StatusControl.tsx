import {
  changeStatus,
  LIST_STATUS_LABELS,
  LIST_STATUSES,
  type ListEntry,
  type ListStatus,
} from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import type { EntryEditor } from '@/features/reading-list/store';

import { useUndoableEdit } from '../hooks/useUndoableEdit';

const STATUS_OPTIONS = LIST_STATUSES.map((value) => ({ value, label: LIST_STATUS_LABELS[value] }));

interface StatusControlProps {
  entry: ListEntry;
  onMarkedRead: () => void;
}

export function StatusControl({ entry, onMarkedRead }: StatusControlProps): ReactElement {
  const { editEntry } = useListActions();
  const editWithUndo = useUndoableEdit();

  async function selectStatus(status: ListStatus): Promise<void> {
    const getChanges: EntryEditor = (current, today) => changeStatus(current, status, today);
    if (entry.status !== 'read') {
      const isSaved = await editEntry(entry.bookId, getChanges);
      if (isSaved && status === 'read') {
        onMarkedRead();
      }
    } else if (status !== 'read') {
      await editWithUndo(entry, getChanges, `Moved to ${LIST_STATUS_LABELS[status]}`);
    }
  }

  return (
    <SegmentedControl
      label="Status"
      options={STATUS_OPTIONS}
      value={entry.status}
      onChange={(status) => void selectStatus(status)}
    />
  );
}
