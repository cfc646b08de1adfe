import { zodResolver } from '@hookform/resolvers/zod';
import { changeTotalPages, pageCountFormSchema } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';

import { type EntrySheetProps, useEntrySheetSave } from '../hooks/useEntrySheetSave';

export function PageCountSheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const saveChanges = useEntrySheetSave({ entry, onClose });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(pageCountFormSchema),
    defaultValues: { totalPages: entry.totalPages?.toString() ?? '' },
  });
  const submitForm = handleSubmit(({ totalPages }) =>
    saveChanges(changeTotalPages(entry, totalPages)),
  );

  return (
    <FormSheet
      title="Your edition"
      submitLabel="Save page count"
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="totalPages"
        label="Number of pages"
        hint="Leave it empty to track by percent, as for an audiobook."
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}
