import type { ReactElement } from 'react';

import { FormSheet } from '@/components/FormSheet';

import { useMarksOfBook } from '../hooks/useBookMarks';
import type { EntrySheetProps } from '../hooks/useEntrySheetSave';
import { useListEntry } from '../hooks/useListEntry';
import { useProgressForm } from '../hooks/useProgressForm';
import { ListeningSheet } from './ListeningSheet';
import { ProgressFields } from './ProgressFields';
import { ReviewSheet } from './ReviewSheet';

interface ProgressSheetProps {
  /** The sheet is open while this is the id of a book on the list. */
  bookId: string | null;
  onClose: () => void;
}

/** Updates a book's progress; at 100% it goes on to Read and the rating. */
export function ProgressSheet({ bookId, onClose }: ProgressSheetProps): ReactElement | null {
  const entry = useListEntry(bookId);
  return entry && <ProgressSteps key={entry.bookId} entry={entry} onClose={onClose} />;
}

function ProgressSteps({ entry, onClose }: EntrySheetProps): ReactElement {
  const { format } = useMarksOfBook(entry.bookId);
  const form = useProgressForm(entry, handleSaved);

  function handleSaved({ isMarkedRead }: { isMarkedRead: boolean }): void {
    if (!isMarkedRead) {
      onClose();
    }
  }

  if (entry.status === 'read') {
    return <ReviewSheet entry={entry} onClose={onClose} />;
  }
  if (format === 'audio') {
    return <ListeningSheet entry={entry} onSaved={handleSaved} onClose={onClose} />;
  }
  return (
    <FormSheet
      title={entry.book.title}
      submitLabel="Save progress"
      formState={form.formState}
      onSubmit={form.submitForm}
      onClose={onClose}
    >
      <ProgressFields entry={entry} form={form} />
    </FormSheet>
  );
}
