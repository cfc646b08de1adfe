import { zodResolver } from '@hookform/resolvers/zod';
import {
  getReadingPosition,
  listeningFormSchema,
  type ListEntry,
  MINUTES_PER_HOUR,
} from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSession } from '@/lib/session/useSession';

import { useMarksOfBook } from '../hooks/useBookMarks';
import { reportOutcome, useListActions } from '../hooks/useListActions';
import { saveListeningPosition } from '../stores/readingPosition';

const MODE_OPTIONS = [
  { value: 'elapsed', label: 'Listened' },
  { value: 'remaining', label: 'Time left' },
] as const;

function splitMinutes(minutes: number | null): [string, string] {
  return minutes === null
    ? ['', '']
    : [String(Math.floor(minutes / MINUTES_PER_HOUR)), String(minutes % MINUTES_PER_HOUR)];
}

interface ListeningSheetProps {
  entry: ListEntry;
  onSaved: (result: { isMarkedRead: boolean }) => void;
  onClose: () => void;
}

/** Updates an audiobook's progress, and asks for its length in the same form. */
export function ListeningSheet({ entry, onSaved, onClose }: ListeningSheetProps): ReactElement {
  const session = useSession();
  const { proposeRead } = useListActions();
  const marks = useMarksOfBook(entry.bookId);
  const position = getReadingPosition(entry, marks);
  const listenedMinutes = position.unit === 'minutes' ? position.value : null;
  const [hours, minutes] = splitMinutes(listenedMinutes);
  const [lengthHours, lengthMinutes] = splitMinutes(marks.totalMinutes);
  const { control, formState, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(listeningFormSchema),
    defaultValues: { mode: 'elapsed' as const, hours, minutes, lengthHours, lengthMinutes },
  });
  const { field: modeField } = useController({ control, name: 'mode' });

  /** Shows the same position the other way round. */
  function selectMode(mode: 'elapsed' | 'remaining'): void {
    const typed = listeningFormSchema.safeParse(getValues()).data;
    modeField.onChange(mode);
    if (typed !== undefined) {
      const remainingMinutes = typed.totalMinutes - typed.listenedMinutes;
      const [nextHours, nextMinutes] = splitMinutes(
        mode === 'elapsed' ? typed.listenedMinutes : remainingMinutes,
      );
      setValue('hours', nextHours);
      setValue('minutes', nextMinutes);
    }
  }

  const submitForm = handleSubmit(async (typed) => {
    // A length entered without a time keeps the percent that another format reached.
    const hasTime = getValues('hours') !== '' || getValues('minutes') !== '';
    const keptMinutes = Math.round((entry.percent * typed.totalMinutes) / 100);
    const next = hasTime ? typed : { ...typed, listenedMinutes: keptMinutes };
    if (await reportOutcome(saveListeningPosition(session, entry.bookId, next))) {
      const isAtEnd = next.listenedMinutes === next.totalMinutes;
      onSaved({ isMarkedRead: isAtEnd && (await proposeRead(entry.bookId, 'You’re at the end.')) });
    }
  });

  function renderField(
    name: 'hours' | 'minutes' | 'lengthHours' | 'lengthMinutes',
    label: string,
  ): ReactElement {
    return (
      <View className="flex-1">
        <FormTextField
          control={control}
          name={name}
          label={label}
          placeholder="0"
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
        />
      </View>
    );
  }

  return (
    <FormSheet
      title={entry.book.title}
      submitLabel="Save progress"
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <View className="gap-4">
        <SegmentedControl
          label="Time shown"
          options={MODE_OPTIONS}
          value={modeField.value}
          onChange={selectMode}
        />
        <View className="flex-row gap-3">
          {renderField('hours', 'Hours')}
          {renderField('minutes', 'Minutes')}
        </View>
        <View className="flex-row gap-3">
          {renderField('lengthHours', 'Total hours')}
          {renderField('lengthMinutes', 'Total minutes')}
        </View>
      </View>
    </FormSheet>
  );
}
