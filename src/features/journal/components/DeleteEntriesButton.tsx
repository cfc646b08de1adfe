import { createJournalDeletion, type JournalEntry } from '@inkgrove/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialogs';
import { showErrorToast } from '@/components/showErrorToast';

import { useJournal } from '../hooks/useJournalEntries';

interface DeleteEntriesButtonProps {
  noun: 'note' | 'quote' | 'record';
  entries: JournalEntry[];
  onDeleted: () => void;
}

export function DeleteEntriesButton({
  noun,
  entries,
  onDeleted,
}: DeleteEntriesButtonProps): ReactElement {
  const saveChanges = useJournal((state) => state.saveChanges);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: Trash,
      title: `Delete this ${noun}?`,
      message: noun === 'record' ? 'Your place in the book stays.' : 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveChanges(entries.map(createJournalDeletion));
      onDeleted();
    }
  }

  return (
    <Button
      label={`Delete ${noun}`}
      icon={Trash}
      variant="dangerText"
      size="medium"
      className="self-center"
      onPress={() => void confirmDeletion().catch(showErrorToast)}
    />
  );
}
