import { changeStatus } from '@inkgrove/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { ProgressFields } from '@/features/reading-list/components/ProgressFields';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useProgressForm } from '@/features/reading-list/hooks/useProgressForm';

import type { EntrySectionProps } from '../EntrySectionProps';

export function ProgressCard({ entry, onOpenSheet }: EntrySectionProps): ReactElement {
  const { editEntry } = useListActions();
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
      <Card>
        <ProgressFields
          entry={entry}
          form={form}
          onAddPageCount={() => onOpenSheet('pageCount')}
          onStep={saveProgress}
          onSave={hasUnsavedText ? saveProgress : undefined}
        />
      </Card>
    </>
  );
}
