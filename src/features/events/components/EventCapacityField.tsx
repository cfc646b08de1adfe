import { MAX_EVENT_CAPACITY, MIN_EVENT_CAPACITY } from '@inkgrove/domain';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { TextField } from '@/components/TextField';

import type { EventFieldsProps } from '../hooks/useEventForm';

export function EventCapacityField({ form }: EventFieldsProps): ReactElement {
  return (
    <Controller
      control={form.control}
      name="capacity"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label="Capacity"
          icon={Users}
          hint={`${MIN_EVENT_CAPACITY} to ${MAX_EVENT_CAPACITY} seats. As the host, you don’t need one.`}
          error={fieldState.error?.message}
          value={field.value === 0 ? '' : String(field.value)}
          keyboardType="number-pad"
          returnKeyType="done"
          maxLength={6}
          selectTextOnFocus
          onChangeText={(text) => field.onChange(Number(text.replace(/\D/g, '')))}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
