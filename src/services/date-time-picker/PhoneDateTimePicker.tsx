import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import type { DateTimePickerProps } from './DateTimePickerProps';
import { IosDateTimePicker } from './IosDateTimePicker';

export function PhoneDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDateTimePicker {...props} />
  ) : (
    <IosDateTimePicker {...props} />
  );
}
