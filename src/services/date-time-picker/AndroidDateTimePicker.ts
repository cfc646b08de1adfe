import { resolveTimeZone } from '@inkgrove/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { reportError } from '@/lib/reportError';

import type { DateTimePickerProps } from './DateTimePickerProps';

function openDialog(step: 'date' | 'time', props: DateTimePickerProps): void {
  const { mode, value, minimumDate, maximumDate, timeZone, onConfirm, onCancel } = props;

  DateTimePickerAndroid.open({
    mode: step,
    value,
    minimumDate,
    maximumDate,
    timeZoneName: timeZone && resolveTimeZone(timeZone),
    onValueChange: (_event, date) => {
      if (step === 'date' && mode === 'datetime') {
        openDialog('time', { ...props, value: date });
      } else {
        onConfirm(date);
      }
    },
    onDismiss: onCancel,
    onError: (error) => {
      reportError('DateTimePickerAndroid.open', error);
      onCancel();
    },
  });
}

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const openDateDialog = useEffectEvent(() => openDialog('date', props));
  useEffect(() => openDateDialog(), []);
  return null;
}
