import { MAX_EVENT_CAPACITY, MIN_EVENT_CAPACITY } from '@inkgrove/domain';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/components/TextField';

import type { EventFieldsProps } from '../hooks/useEventForm';

export function EventCapacityField({ form }: EventFieldsProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'capacity' });
  const [text, setText] = useState(String(value));

  function handleChangeText(nextText: string): void {
    setText(nextText);
    // 0 is out of range, so the schema reports text that is not a whole number.
    onChange(/^\s*\d+\s*$/.test(nextText) ? Number(nextText) : 0);
  }

  return (
    <TextField
      ref={ref}
      label="Capacity"
      icon={Users}
      hint={`${MIN_EVENT_CAPACITY} to ${MAX_EVENT_CAPACITY} seats. As the host, you don’t need one.`}
      error={fieldState.error?.message}
      value={text}
      keyboardType="number-pad"
      returnKeyType="done"
      maxLength={6}
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={onBlur}
    />
  );
}
