import { utc } from '@date-fns/utc';
import { fromWallClock, toWallClock } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState, type CSSProperties, type ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/date-time-picker/DateTimePickerProps';
import { DateTimeSheet } from '@/services/date-time-picker/DateTimeSheet';
import { colors } from '@/theme/colors';
import { fontFamilies } from '@/theme/fontFamilies';
import { radii } from '@/theme/layout';

const INPUT_MODES = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', label: 'Date' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", label: 'Date and time' },
} as const;

const INPUT_STYLE: CSSProperties = {
  padding: 16,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.field,
  background: colors.background,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fontFamilies.interRegular,
  fontSize: 16,
};

export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZone,
  ...sheetProps
}: DateTimePickerProps): ReactElement {
  const { type, pattern, label } = INPUT_MODES[mode];
  const [selectedDate, setSelectedDate] = useState<Date | null>(value);

  function formatInputValue(date: Date): string {
    return format(timeZone ? toWallClock(date.getTime(), timeZone) : date, pattern);
  }

  function handleChange(input: HTMLInputElement): void {
    const wallClock = parseISO(input.value, { in: timeZone ? utc : undefined });
    const date =
      timeZone && isValid(wallClock) ? new Date(fromWallClock(wallClock, timeZone)) : wallClock;
    setSelectedDate(input.validity.valid && isValid(date) ? date : null);
  }

  return (
    <DateTimeSheet selectedDate={selectedDate} {...sheetProps}>
      <input
        type={type}
        aria-label={label}
        defaultValue={formatInputValue(value)}
        min={minimumDate && formatInputValue(minimumDate)}
        max={maximumDate && formatInputValue(maximumDate)}
        onChange={(event) => handleChange(event.currentTarget)}
        style={INPUT_STYLE}
      />
    </DateTimeSheet>
  );
}
