import { toWallClock } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/date-time-picker/DateTimePickerProps';
import { useServices } from '@/services/useServices';

import { SelectField, type SelectFieldProps } from './SelectField';

const DISPLAY_FORMATS = { date: 'd MMM yyyy', datetime: 'EEE d MMM yyyy, HH:mm' } as const;

interface DateFieldProps
  extends
    Omit<SelectFieldProps, 'value' | 'placeholder' | 'onPress'>,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'timeZone'> {
  value: Date | null;
  onChange: (date: Date) => void;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  mode,
  minimumDate,
  maximumDate,
  timeZone,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const zonedValue = value && timeZone ? toWallClock(value.getTime(), timeZone) : value;

  // Confirming an untouched picker returns its start date, which must therefore be in range.
  function openPicker(): void {
    const startTime = (value ?? new Date()).getTime();
    const minimumTime = minimumDate?.getTime() ?? -Infinity;
    const maximumTime = maximumDate?.getTime() ?? Infinity;
    setPickerDate(new Date(Math.min(maximumTime, Math.max(minimumTime, startTime))));
  }

  return (
    <>
      <SelectField
        icon={Calendar}
        value={zonedValue && format(zonedValue, DISPLAY_FORMATS[mode])}
        placeholder={placeholder}
        onPress={openPicker}
        {...fieldProps}
      />
      {pickerDate && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={pickerDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          timeZone={timeZone}
          onConfirm={(date) => {
            setPickerDate(null);
            onChange(date);
          }}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
