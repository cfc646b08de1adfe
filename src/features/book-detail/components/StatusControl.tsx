import {
  cancelReread,
  changeStatus,
  finishRead,
  finishReadToday,
  isReread,
  LIST_STATUS_LABELS,
  type ListEntry,
  type ListStatus,
} from '@inkgrove/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import { type ReactElement, useState } from 'react';

import { chooseAction } from '@/components/dialogs';
import { SegmentedControl } from '@/components/SegmentedControl';
import { STATUS_OPTIONS } from '@/features/book-search/components/CustomBookFields';
import { FinishDateSheet } from '@/features/reading-list/components/FinishDateSheet';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useUndoableEdit } from '@/features/reading-list/hooks/useUndoableEdit';
import type { EntryEditor } from '@/features/reading-list/store';

interface StatusControlProps {
  entry: ListEntry;
  onMarkedRead: () => void;
}

export function StatusControl({ entry, onMarkedRead }: StatusControlProps): ReactElement {
  const { editEntry } = useListActions();
  const editWithUndo = useUndoableEdit();
  const [isAskingDate, setIsAskingDate] = useState(false);

  async function finishBook(getChanges: EntryEditor): Promise<void> {
    if (await editWithUndo(entry, getChanges, 'Moved to Read')) {
      onMarkedRead();
    }
  }

  async function endReread(): Promise<void> {
    const isFinished = await chooseAction({
      icon: BookCheck,
      title: 'Did you finish it again?',
      message: 'Your earlier read keeps its dates.',
      cancelLabel: 'Not now',
      actions: [
        { value: true, label: 'Yes, count another read', variant: 'primary' },
        { value: false, label: 'No, cancel the re-read', variant: 'secondary' },
      ],
    });
    if (isFinished === true) {
      await finishBook(finishReadToday);
    } else if (isFinished === false) {
      await editWithUndo(entry, cancelReread, 'Back in Read');
    }
  }

  async function markRead(): Promise<void> {
    if (isReread(entry)) {
      await endReread();
    } else if (entry.status === 'want') {
      setIsAskingDate(true);
    } else {
      await finishBook(finishReadToday);
    }
  }

  async function selectStatus(status: ListStatus): Promise<void> {
    const getChanges: EntryEditor = (current, today) => changeStatus(current, status, today);
    if (entry.status !== 'read') {
      await (status === 'read' ? markRead() : editEntry(entry.bookId, getChanges));
    } else if (status !== 'read') {
      await editWithUndo(entry, getChanges, `Moved to ${LIST_STATUS_LABELS[status]}`);
    }
  }

  return (
    <>
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={entry.status}
        onChange={(status) => void selectStatus(status)}
      />
      {isAskingDate && (
        <FinishDateSheet
          onSelect={(finishedAt) => void finishBook((current) => finishRead(current, finishedAt))}
          onClose={() => setIsAskingDate(false)}
        />
      )}
    </>
  );
}
