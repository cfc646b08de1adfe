import { zodResolver } from '@hookform/resolvers/zod';
import { createPageCountFormSchema } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FormSheet } from '@/components/FormSheet';

import { type EntrySheetProps, useEntrySheetSave } from '../hooks/useEntrySheetSave';
import { PageCountField } from './PageCountField';

export function PageCountSheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const saveChanges = useEntrySheetSave({ entry, onClose });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createPageCountFormSchema(entry)),
    defaultValues: { totalPages: entry.totalPages?.toString() ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'totalPages' });
  const submitForm = handleSubmit(saveChanges);

  return (
    <FormSheet
      title="Your edition"
      subtitle={entry.book.title}
      submitLabel="Save page count"
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <PageCountField
        bookId={entry.bookId}
        label="Number of pages"
        hint={
          entry.status === 'read'
            ? undefined
            : 'Leave it empty to track by percent, as for an audiobook.'
        }
        text={field.value}
        errorMessage={fieldState.error?.message}
        setText={field.onChange}
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
