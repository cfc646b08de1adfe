import { zodResolver } from '@hookform/resolvers/zod';
import {
  changeProgress,
  firstProgressFormSchema,
  getProgressUnit,
  getProgressValue,
  type ListEntry,
  progressFormSchema,
  type ProgressUnit,
  resolveProgress,
} from '@inkgrove/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { formatCount, formatNumber } from '@/lib/formatNumbers';

import type { PageCountFieldState } from '../components/PageCountField';
import { useListActions } from './useListActions';

export interface ProgressForm {
  unit: ProgressUnit;
  text: string;
  /** The typed number, or the stored one while `text` is invalid; at most `maxValue`. */
  value: number;
  /** Null in pages, until the page count is known. */
  maxValue: number | null;
  percent: number;
  errorMessage: string | undefined;
  /** Null unless the form has to ask for the page count. */
  pageCountField: PageCountFieldState | null;
  formState: { isDirty: boolean; isSubmitting: boolean };
  setUnit: (unit: ProgressUnit) => void;
  setText: (text: string) => void;
  /** Saves the progress and, at 100%, proposes Read. */
  submitForm: () => Promise<void>;
}

function describeOverflow(value: number, totalPages: number | null): string {
  return totalPages === null
    ? `${formatNumber(value)}% is past the end.`
    : `Page ${formatNumber(value)} is past the end: this book has ${formatCount(totalPages, 'page')}.`;
}

export function useProgressForm(
  entry: ListEntry,
  onSaved: (result: { isMarkedRead: boolean }) => void,
): ProgressForm {
  const { editEntry, proposeRead } = useListActions();
  const [selectedUnit, setUnit] = useState<ProgressUnit | null>(null);
  const unit = selectedUnit ?? getProgressUnit(entry);
  const needsPageCount = unit === 'pages' && entry.totalPages === null;
  const storedValue = getProgressValue(entry, unit);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(needsPageCount ? firstProgressFormSchema : progressFormSchema),
    values: { value: String(storedValue), totalPages: '' },
  });
  const { field, fieldState } = useController({ control, name: 'value' });
  const pageCount = useController({ control, name: 'totalPages' });

  const { shape } = progressFormSchema;
  const totalPages =
    entry.totalPages ?? shape.totalPages.safeParse(pageCount.field.value).data ?? null;
  const maxValue = unit === 'pages' ? totalPages : 100;
  const value = Math.min(
    maxValue ?? Infinity,
    shape.value.safeParse(field.value).data ?? storedValue,
  );
  const { percent } = maxValue === null ? entry : resolveProgress({ unit, value }, totalPages);

  /** A value past the end may be mistyped, so it is never saved as progress. */
  async function submitOverflow(typedValue: number): Promise<void> {
    const message = describeOverflow(typedValue, unit === 'pages' ? totalPages : null);
    if (await proposeRead(entry.bookId, message)) {
      onSaved({ isMarkedRead: true });
    } else {
      setError('value', { message });
    }
  }

  async function submitProgress(typedValue: number): Promise<void> {
    const progress = { unit, value: typedValue };
    const newPageCount = needsPageCount ? { totalPages } : {};
    const isSaved = await editEntry(entry.bookId, (current, today) => ({
      ...newPageCount,
      ...changeProgress({ ...current, ...newPageCount }, progress, today),
    }));
    if (isSaved) {
      reset({ value: String(typedValue), totalPages: '' });
      const isAtEnd = resolveProgress(progress, totalPages).percent === 100;
      onSaved({ isMarkedRead: isAtEnd && (await proposeRead(entry.bookId, 'You’re at 100%.')) });
    }
  }

  return {
    unit,
    text: field.value,
    value,
    maxValue,
    percent,
    errorMessage: fieldState.error?.message,
    pageCountField: needsPageCount
      ? {
          text: pageCount.field.value,
          errorMessage: pageCount.fieldState.error?.message,
          setText: pageCount.field.onChange,
        }
      : null,
    formState: { isDirty: formState.isDirty, isSubmitting: formState.isSubmitting },
    setUnit: (nextUnit) => {
      setUnit(nextUnit);
      reset({ value: String(getProgressValue(entry, nextUnit)), totalPages: '' });
    },
    setText: field.onChange,
    submitForm: handleSubmit((values) => {
      setUnit(unit);
      return values.value > (maxValue ?? Infinity)
        ? submitOverflow(values.value)
        : submitProgress(values.value);
    }),
  };
}
