import type { ReactElement } from 'react';
import { Button, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '@/services/date-time-picker/DateTimePickerProps';

export const FAKE_DATE_INPUT_LABEL = 'ISO 8601 date';

/** Confirms as soon as its input receives an ISO 8601 string. */
export function FakeDateTimePicker({
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  return (
    <View>
      <TextInput
        aria-label={FAKE_DATE_INPUT_LABEL}
        value={value.toISOString()}
        onChangeText={(text) => onConfirm(new Date(text))}
      />
      <Button title="Close date picker" onPress={onCancel} />
    </View>
  );
}
