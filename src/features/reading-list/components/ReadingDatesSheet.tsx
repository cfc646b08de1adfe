import { zodResolver } from '@hookform/resolvers/zod';
import {
  changePreviousRead,
  createReadingDatesFormSchema,
  deleteCurrentRead,
  deletePreviousRead,
  formatLocalDate,
  parseLocalDate,
  type ReadingDates,
} from '@inkgrove/domain';
import { endOfDay } from 'date-fns/endOfDay';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { useNow } from '@/lib/useNow';

import { type EntrySheetProps, useEntrySheetSave } from '../hooks/useEntrySheetSave';
import { useUndoableEdit } from '../hooks/useUndoableEdit';
import { RatingInput } from './RatingInput';

interface ReadingDatesSheetProps extends EntrySheetProps {
  /** An index into `previousReads`; the current read when omitted. */
  readIndex?: number;
}

export function ReadingDatesSheet({
  entry: liveEntry,
  readIndex,
  onClose,
}: ReadingDatesSheetProps): ReactElement {
  // Another device can change the list of reads, and `readIndex` refers to the one that was shown.
  const [entry] = useState(liveEntry);
  const isCurrentRead = readIndex === undefined;
  const { startedAt, finishedAt } =
    (isCurrentRead ? entry : entry.previousReads[readIndex]) ?? entry;
  const isFinished = !isCurrentRead || entry.status === 'read';
  const storedRating = isCurrentRead ? null : (entry.previousReads[readIndex]?.rating ?? null);
  const [rating, setRating] = useState(storedRating);
  const editWithUndo = useUndoableEdit();
  const now = useNow();
  const saveChanges = useEntrySheetSave({ entry, onClose });
  const { control, formState, handleSubmit } = useForm<ReadingDates>({
    resolver: zodResolver(createReadingDatesFormSchema(formatLocalDate(now))),
    defaultValues: { startedAt, finishedAt },
  });
  const submitForm = handleSubmit((dates) =>
    saveChanges(
      isCurrentRead
        ? dates
        : changePreviousRead(entry, readIndex, { ...dates, ...(rating !== null && { rating }) }),
    ),
  );

  function deleteRead(): void {
    const changes = isCurrentRead ? deleteCurrentRead(entry) : deletePreviousRead(entry, readIndex);
    onClose();
    void editWithUndo(entry, () => changes, 'Read deleted');
  }

  function renderDateField(name: keyof ReadingDates, label: string): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        rules={{ deps: ['finishedAt'] }}
        render={({ field, fieldState }) => (
          <DateField
            label={label}
            mode="date"
            maximumDate={endOfDay(now)}
            error={fieldState.error?.message}
            value={field.value === null ? null : parseLocalDate(field.value)}
            onChange={(date) => field.onChange(formatLocalDate(date))}
            onClear={() => field.onChange(null)}
          />
        )}
      />
    );
  }

  return (
    <FormSheet
      title={isCurrentRead ? 'Reading dates' : 'Earlier read'}
      submitLabel={isCurrentRead ? 'Save dates' : 'Save read'}
      formState={{
        isDirty: formState.isDirty || rating !== storedRating,
        isSubmitting: formState.isSubmitting,
      }}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <View className="gap-4">
        {!isCurrentRead && <RatingInput value={rating} onChange={setRating} />}
        {renderDateField('startedAt', 'Started')}
        {isFinished && (
          <>
            {renderDateField('finishedAt', 'Finished')}
            <Button
              label="Delete this read"
              icon={Trash}
              variant="dangerText"
              size="medium"
              className="self-center"
              onPress={deleteRead}
            />
          </>
        )}
      </View>
    </FormSheet>
  );
}
