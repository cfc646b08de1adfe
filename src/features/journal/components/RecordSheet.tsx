import { zodResolver } from '@hookform/resolvers/zod';
import {
  addLocalDays,
  createRecordFormSchema,
  type DayRecord,
  formatLocalDate,
  formatPositionInput,
  type ListEntry,
  parseLocalDate,
} from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSession } from '@/lib/session/useSession';

import { useToday } from '../hooks/useReadingDays';
import { useReadingPosition } from '../hooks/useReadingPosition';
import { saveManualRecord } from '../stores/journalEdits';
import { DeleteEntriesButton } from './DeleteEntriesButton';

const FIELD_LABELS = {
  pages: { start: 'From page', end: 'To page' },
  percent: { start: 'From percent', end: 'To percent' },
  minutes: { start: 'From (h:mm)', end: 'To (h:mm)' },
};
const DAY_OFFSETS = { Today: 0, Yesterday: -1 };

interface RecordSheetProps {
  entry: ListEntry;
  /** Null for a new record. */
  dayRecord: DayRecord | null;
  onClose: () => void;
}

export function RecordSheet({ entry, dayRecord, onClose }: RecordSheetProps): ReactElement {
  const session = useSession();
  const today = useToday();
  const position = useReadingPosition(entry);
  const unit = dayRecord?.unit ?? position.unit;
  // A record can be from before a change of format, when the book had another length.
  const total = unit === position.unit ? position.total : null;
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createRecordFormSchema(unit, unit === 'percent' ? 100 : total, today)),
    defaultValues: {
      date: dayRecord?.date ?? today,
      start: formatPositionInput(
        dayRecord?.start ?? (entry.status === 'read' ? 0 : position.value),
        unit,
      ),
      end: dayRecord ? formatPositionInput(dayRecord.end, unit) : '',
    },
  });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
  const { isDirty } = formState;

  const submitForm = handleSubmit(async (values) => {
    const readNumber = dayRecord?.readNumber ?? entry.rereadCount;
    try {
      if (isDirty) {
        const content = { ...values, bookId: entry.bookId, readNumber, unit };
        await saveManualRecord(session, { ...content, kind: 'progress' }, dayRecord);
      }
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      title={dayRecord === null ? 'Log reading' : 'Correct this record'}
      subtitle={entry.book.title}
      submitLabel="Save"
      formState={formState}
      errorMessage={formState.errors.root?.message}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <View className="gap-4">
        <View role="radiogroup" aria-label="Recent days" className="flex-row gap-2">
          {Object.entries(DAY_OFFSETS).map(([label, offset]) => (
            <Chip
              key={label}
              label={label}
              isSelected={dateField.value === addLocalDays(today, offset)}
              onPress={() => dateField.onChange(addLocalDays(today, offset))}
            />
          ))}
        </View>
        <DateField
          label="Day"
          mode="date"
          value={parseLocalDate(dateField.value)}
          maximumDate={parseLocalDate(today)}
          error={dateState.error?.message}
          onChange={(date) => dateField.onChange(formatLocalDate(date))}
        />
        <View className="flex-row gap-3">
          {(['start', 'end'] as const).map((name) => (
            <View key={name} className="flex-1">
              <FormTextField
                control={control}
                name={name}
                label={FIELD_LABELS[unit][name]}
                keyboardType={unit === 'minutes' ? 'decimal-pad' : 'number-pad'}
                returnKeyType="done"
                selectTextOnFocus
              />
            </View>
          ))}
        </View>
        {dayRecord && (
          <DeleteEntriesButton noun="record" entries={dayRecord.records} onDeleted={onClose} />
        )}
      </View>
    </FormSheet>
  );
}
