import { resolveTimeZone } from '@inkgrove/domain';
import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from './DateTimePickerProps';
import { DateTimeSheet } from './DateTimeSheet';

export function IosDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZone,
  ...sheetProps
}: DateTimePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <DateTimeSheet selectedDate={selectedDate} {...sheetProps}>
      <View className="items-center">
        <NativeDateTimePicker
          mode={mode}
          display="spinner"
          themeVariant="dark"
          value={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          timeZoneName={timeZone && resolveTimeZone(timeZone)}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </DateTimeSheet>
  );
}
