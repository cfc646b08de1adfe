import { cancelReread, changeStatus, isReread } from '@inkgrove/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { ProgressFields } from '@/features/reading-list/components/ProgressFields';
import { useMarksOfBook } from '@/features/reading-list/hooks/useBookMarks';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useProgressForm } from '@/features/reading-list/hooks/useProgressForm';
import { useUndoableEdit } from '@/features/reading-list/hooks/useUndoableEdit';

import type { EntrySectionProps } from '../EntrySectionProps';
import { ListeningCard } from './ListeningCard';

export function ProgressCard({ entry, onOpenSheet }: EntrySectionProps): ReactElement {
  const { editEntry } = useListActions();
  const editWithUndo = useUndoableEdit();
  const { format } = useMarksOfBook(entry.bookId);
  const form = useProgressForm(entry, ({ isMarkedRead }) => {
    Keyboard.dismiss();
    if (isMarkedRead) {
      onOpenSheet('review');
    }
  });
  const hasUnsavedText = form.formState.isDirty && !form.formState.isSubmitting;
  const saveProgress = (): void => void form.submitForm();
  useDiscardConfirmation(hasUnsavedText);

  function resumeReading(): void {
    void editEntry(entry.bookId, (current, today) => changeStatus(current, 'reading', today));
  }

  return (
    <>
      {entry.isAbandoned && (
        <Notice
          icon={CirclePause}
          title="Did not finish"
          message="Your page is kept for another day."
          action={{ label: 'Resume reading', onPress: resumeReading }}
        />
      )}
      {format === 'audio' ? (
        <ListeningCard entry={entry} onOpenSheet={onOpenSheet} />
      ) : (
        <Card>
          <ProgressFields
            entry={entry}
            form={form}
            onStep={saveProgress}
            onSave={hasUnsavedText ? saveProgress : undefined}
          />
        </Card>
      )}
      {isReread(entry) && (
        <Button
          label="Cancel this re-read"
          icon={Undo2}
          variant="outline"
          size="medium"
          onPress={() => void editWithUndo(entry, cancelReread, 'Back in Read')}
        />
      )}
    </>
  );
}
