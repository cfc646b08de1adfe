import { zodResolver } from '@hookform/resolvers/zod';
import {
  createReadingDatesFormSchema,
  formatLocalDate,
  parseLocalDate,
  type ReadingDates,
} from '@inkgrove/domain';
import { endOfDay } from 'date-fns/endOfDay';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import {
  type EntrySheetProps,
  useEntrySheetSave,
} from '@/features/reading-list/hooks/useEntrySheetSave';
import { useNow } from '@/lib/useNow';

export function ReadingDatesSheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const now = useNow();
  const saveChanges = useEntrySheetSave({ entry, onClose });
  const { control, formState, handleSubmit } = useForm<ReadingDates>({
    resolver: zodResolver(createReadingDatesFormSchema(formatLocalDate(now))),
    defaultValues: { startedAt: entry.startedAt, finishedAt: entry.finishedAt },
  });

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
      title="Reading dates"
      submitLabel="Save dates"
      formState={formState}
      onSubmit={handleSubmit(saveChanges)}
      onClose={onClose}
    >
      <View className="gap-4">
        {renderDateField('startedAt', 'Started')}
        {entry.status === 'read' && renderDateField('finishedAt', 'Finished')}
      </View>
    </FormSheet>
  );
}
