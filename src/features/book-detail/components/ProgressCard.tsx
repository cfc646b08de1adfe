import { changeStatus } from '@inkgrove/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { ProgressFields } from '@/features/reading-list/components/ProgressFields';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useProgressForm } from '@/features/reading-list/hooks/useProgressForm';

import type { EntrySectionProps } from '../bookSheetName';

export function ProgressCard({ entry, onOpenSheet }: EntrySectionProps): ReactElement {
  const { editEntry } = useListActions();
  const form = useProgressForm(entry, ({ isMarkedRead }) => {
    Keyboard.dismiss();
    if (isMarkedRead) {
      onOpenSheet('review');
    }
  });
  const hasUnsavedText = form.formState.isDirty && !form.formState.isSubmitting;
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
          message="Your page is kept, in case you come back to it."
          action={{ label: 'Resume reading', onPress: resumeReading }}
        />
      )}
      <Card className="gap-3">
        <ProgressFields
          entry={entry}
          form={form}
          onAddPageCount={() => onOpenSheet('pageCount')}
          onStep={() => void form.submitForm()}
        />
        {hasUnsavedText && (
          <Button label="Save progress" size="medium" onPress={() => void form.submitForm()} />
        )}
      </Card>
    </>
  );
}
