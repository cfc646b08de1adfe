import { zodResolver } from '@hookform/resolvers/zod';
import {
  changeProgress,
  changeStatus,
  getProgressUnit,
  getProgressValue,
  type ListEntry,
  progressFormSchema,
  type ProgressUnit,
  resolveProgress,
} from '@inkgrove/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { confirmAction } from '@/components/dialogs';

import { useListActions } from './useListActions';

export interface ProgressForm {
  unit: ProgressUnit;
  text: string;
  /** The typed number, or the stored one while `text` is invalid; at most `maxValue`. */
  value: number;
  maxValue: number;
  percent: number;
  errorMessage: string | undefined;
  formState: { isDirty: boolean; isSubmitting: boolean };
  setUnit: (unit: ProgressUnit) => void;
  setText: (text: string) => void;
  /** Saves the progress and, at 100%, proposes Read. */
  submitForm: () => Promise<void>;
}

export function useProgressForm(
  entry: ListEntry,
  onSaved: (result: { isMarkedRead: boolean }) => void,
): ProgressForm {
  const { editEntry } = useListActions();
  const [selectedUnit, setUnit] = useState<ProgressUnit | null>(null);
  const unit = entry.totalPages === null ? 'percent' : (selectedUnit ?? getProgressUnit(entry));
  const maxValue = unit === 'pages' && entry.totalPages !== null ? entry.totalPages : 100;
  const storedValue = getProgressValue(entry, unit);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(progressFormSchema),
    values: { value: String(storedValue) },
  });
  const { field, fieldState } = useController({ control, name: 'value' });
  const value = Math.min(
    maxValue,
    progressFormSchema.shape.value.safeParse(field.value).data ?? storedValue,
  );
  const { percent } = resolveProgress({ unit, value }, entry.totalPages);

  async function proposeRead(): Promise<boolean> {
    const isAccepted = await confirmAction({
      icon: BookCheck,
      title: 'Finished this book?',
      message: 'You’re at 100%. Move it to Read?',
      confirmLabel: 'Mark as Read',
      cancelLabel: 'Not yet',
    });
    return (
      isAccepted &&
      editEntry(entry.bookId, (current, today) => changeStatus(current, 'read', today))
    );
  }

  const submitForm = handleSubmit(async (values) => {
    const progress = { unit, value: Math.min(maxValue, values.value) };
    setUnit(unit);
    if (
      await editEntry(entry.bookId, (current, today) => changeProgress(current, progress, today))
    ) {
      reset({ value: String(progress.value) });
      const isAtEnd = resolveProgress(progress, entry.totalPages).percent === 100;
      onSaved({ isMarkedRead: isAtEnd && (await proposeRead()) });
    }
  });

  return {
    unit,
    text: field.value,
    value,
    maxValue,
    percent,
    errorMessage: fieldState.error?.message,
    formState: { isDirty: formState.isDirty, isSubmitting: formState.isSubmitting },
    setUnit,
    setText: field.onChange,
    submitForm,
  };
}
